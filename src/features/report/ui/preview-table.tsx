import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_RATING } from '@entities/entry/entry';
import { getRatingColors } from '@shared/theme/colors';
import { Caption } from '@shared/ui/caption';
import { Heading } from '@shared/ui/heading';
import { Text } from '@shared/ui/text';
import type { ReportRow, ReportTable, ValueRow } from '../model/report-tables';

const LABEL_COLUMN = 'flex-[5]';
const AVERAGE_COLUMN = 'min-w-[72px] flex-[4]';
const DETAIL_COLUMN = 'flex-[3]';

export function PreviewTableHeader({ table }: { table: ReportTable }): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="gap-1 pt-4">
            <Heading size="base">{table.title}</Heading>
            <View className="flex-row items-end gap-1 border-b border-ink pb-1">
                <Caption size="xs" isCompact className={LABEL_COLUMN}>
                    {table.labelColumn}
                </Caption>
                <Caption size="xs" isCompact className={AVERAGE_COLUMN}>
                    {t('figures.average')}
                </Caption>
                {table.detailColumns.map(column => (
                    <Caption key={column} size="xs" align="end" isCompact className={DETAIL_COLUMN}>
                        {column}
                    </Caption>
                ))}
            </View>
        </View>
    );
}

function AverageBar({ row: { barRating, remark } }: { row: ValueRow }): ReactNode {
    if (barRating === null) {
        return (
            <Caption size="xs" isCompact className="shrink">
                {remark}
            </Caption>
        );
    }
    return (
        <View className="h-1.5 flex-1 rounded-full bg-well">
            <View
                className="h-1.5 rounded-full"
                style={{
                    width: `${(barRating / MAX_RATING) * 100}%`,
                    backgroundColor: getRatingColors(barRating).fill,
                }}
            />
        </View>
    );
}

export function PreviewTableRow({ row }: { row: ReportRow }): ReactNode {
    if (row.kind === 'gap') return <Caption className="border-b border-line py-1.5">{row.label}</Caption>;
    return (
        <View accessible className="gap-1 border-b border-line py-1.5">
            <View className="flex-row items-center gap-1">
                <Text size="sm" isCompact className={LABEL_COLUMN}>
                    {row.label}
                </Text>
                <View className={`${AVERAGE_COLUMN} flex-row flex-wrap items-center`}>
                    <Text size="sm" weight="bold" isCompact className="min-w-8 pe-1">
                        {row.averageLabel}
                    </Text>
                    <AverageBar row={row} />
                </View>
                {row.details.map((detail, index) => (
                    <Text key={index} size="sm" align="end" isCompact className={DETAIL_COLUMN}>
                        {detail}
                    </Text>
                ))}
            </View>
            {row.notes.map(({ time, text }, index) => (
                <View key={index} className="flex-row gap-2">
                    <Caption>{time}</Caption>
                    <Text size="sm" isUserContent className="shrink">
                        {text}
                    </Text>
                </View>
            ))}
        </View>
    );
}
