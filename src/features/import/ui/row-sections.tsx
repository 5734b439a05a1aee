import type { ReactNode } from 'react';
import { MAX_NOTE_LENGTH, MIN_RATING } from '@entities/entry/entry';
import { EntrySummary } from '@entities/entry/ui/entry-summary';
import { useLocalization } from '@shared/i18n/localization-provider';
import { abbreviateText } from '@shared/lib/text';
import { Caption } from '@shared/ui/caption';
import { RowGroup, StaticRow } from '@shared/ui/row';
import { SectionHeader } from '@shared/ui/section-header';
import { Text } from '@shared/ui/text';
import { countSkippedRows, type PreviewRows } from '../preview/build-preview';

const SAMPLE_ROW_COUNT = 3;
const MAX_SKIPPED_ROW_COUNT = 20;
const MAX_VALUE_LENGTH = 30;

export function SampleRowsSection({ rows }: { rows: PreviewRows }): ReactNode {
    const { t, formatDate, formatTime, joinLabels } = useLocalization();
    if (rows.newRows.length === 0) return null;
    return (
        <>
            <SectionHeader title={t('import.firstRows')} />
            <RowGroup>
                {rows.newRows.slice(0, SAMPLE_ROW_COUNT).map(({ line, date, time, rating, note }) => (
                    <StaticRow key={line}>
                        <EntrySummary
                            rating={rating}
                            title={joinLabels(formatDate(date, 'medium'), formatTime(time))}
                            note={note}
                        />
                    </StaticRow>
                ))}
            </RowGroup>
        </>
    );
}

export function SkippedRowsSection({ rows, ratingScale }: { rows: PreviewRows; ratingScale: number }): ReactNode {
    const { t } = useLocalization();
    const { skippedRows, otherCategoryLines } = rows;
    if (countSkippedRows(rows) === 0) return null;

    const limits = { minimum: MIN_RATING, maximum: ratingScale, limit: MAX_NOTE_LENGTH };
    const unlistedCount = skippedRows.length - MAX_SKIPPED_ROW_COUNT;
    return (
        <>
            <SectionHeader title={t('import.skippedRows')} />
            <RowGroup>
                {otherCategoryLines.length > 0 && (
                    <StaticRow>
                        <Caption className="flex-1">
                            {t('import.otherCategories', { count: otherCategoryLines.length })}
                        </Caption>
                    </StaticRow>
                )}
                {skippedRows.slice(0, MAX_SKIPPED_ROW_COUNT).map(({ line, reason, value }) => (
                    <StaticRow key={line}>
                        <Text weight="bold">{t('import.line', { line })}</Text>
                        <Caption className="flex-1">
                            {t(`import.reasons.${reason}`, {
                                ...limits,
                                value: abbreviateText(value, MAX_VALUE_LENGTH),
                            })}
                        </Caption>
                    </StaticRow>
                ))}
                {unlistedCount > 0 && (
                    <StaticRow>
                        <Caption className="flex-1">{t('import.moreSkipped', { count: unlistedCount })}</Caption>
                    </StaticRow>
                )}
            </RowGroup>
        </>
    );
}
