import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LevelDistribution } from '@entities/statistics/ui/level-distribution';
import { TrendChart } from '@entities/statistics/ui/trend-chart';
import { Caption } from '@shared/ui/caption';
import { EmphasizedText } from '@shared/ui/emphasized-text';
import { Figure } from '@shared/ui/figure';
import { Heading } from '@shared/ui/heading';
import { Text } from '@shared/ui/text';
import type { ReportModel } from '../model/report-model';
import { PreviewTableHeader, PreviewTableRow } from './preview-table';

/** Page 1 of the report, reflowed to the width of a phone. */
export function PreviewSummary({ model, title }: { model: ReportModel; title: string }): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="gap-3 rounded-t-card border-x border-t border-line px-4 pt-4">
            <View className="items-start border-b-2 border-ink pb-2">
                <Heading size="xl" className="max-w-full">
                    {t('report.heading')}
                </Heading>
                {title !== '' && (
                    <Text isUserContent className="max-w-full">
                        {title}
                    </Text>
                )}
                <Text size="sm" weight="bold">
                    {model.periodLabel}
                </Text>
                <Caption>{model.creationLabel}</Caption>
            </View>
            <EmphasizedText markup={model.summary} />
            <View className="flex-row flex-wrap gap-2">
                {model.figures.map(figure => (
                    <View key={figure.label} className="min-w-[30%] max-w-full grow rounded-lg bg-card p-2">
                        <Figure {...figure} />
                    </View>
                ))}
            </View>
            <Heading size="base">{t('chart.title')}</Heading>
            <TrendChart statistics={model.statistics} />
            <Heading size="base">{t('figures.daysByRating')}</Heading>
            <LevelDistribution shares={model.levelShares} />
            {model.patternTables.map(table => (
                <View key={table.title}>
                    <PreviewTableHeader table={table} />
                    {table.rows.map(row => (
                        <PreviewTableRow key={row.label} row={row} />
                    ))}
                    {table.footnotes.length > 0 && <Caption className="pt-1.5">{table.footnotes.join(' ')}</Caption>}
                </View>
            ))}
            <EmphasizedText variant="muted" size="sm" markup={model.readingGuide} />
        </View>
    );
}
