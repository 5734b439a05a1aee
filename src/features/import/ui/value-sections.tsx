import type { ReactNode } from 'react';
import { MAX_NOTE_LENGTH, MIN_RATING, RATINGS } from '@entities/entry/entry';
import { useLocalization } from '@shared/i18n/localization-provider';
import { RowGroup } from '@shared/ui/row';
import { SectionHeader } from '@shared/ui/section-header';
import { SelectRow } from '@shared/ui/select-row';
import { DATE_ORDERS } from '../values/date-parser';
import { FIVE_LEVEL_RATINGS } from '../values/rating-parser';
import { ChoiceSection } from './choice-section';
import type { LoadedImport } from './use-import-preview';

// The questions about a file's values. Each renders only if it applies to the file.

const MAX_LISTED_LINE_COUNT = 20;

interface SectionProps {
    loaded: LoadedImport;
}

export function DateOrderSection({ loaded: { mapping, preview, setMapping } }: SectionProps): ReactNode {
    const { t, formatDate } = useLocalization();
    const { dateExample, dateOrder } = preview;
    if (dateExample === null) return null;

    const value = dateExample.text.trim();
    const exampleDate = dateOrder && dateExample.readings[dateOrder];
    const orders = DATE_ORDERS.filter(order => order !== 'yearFirst' || order in dateExample.readings);
    return (
        <ChoiceSection
            label={t('import.dateOrder.title')}
            hint={
                exampleDate
                    ? t('import.dateOrder.example', { value, date: formatDate(exampleDate, 'long') })
                    : t('import.dateOrder.unclear', { value })
            }
            options={orders.map(order => ({ value: order, label: t(`import.dateOrder.options.${order}`) }))}
            selectedValue={mapping.dateOrder ?? dateOrder}
            onSelect={order => setMapping({ ...mapping, dateOrder: order })}
        />
    );
}

export function RatingScaleSection({ loaded: { mapping, preview, setMapping } }: SectionProps): ReactNode {
    const { t, formatInteger, formatIntegerRange } = useLocalization();
    if (!preview.offersFiveLevels) return null;
    return (
        <ChoiceSection
            label={t('import.scale.title')}
            hint={t('import.scale.hint', {
                range: formatIntegerRange(MIN_RATING, 5),
                ratings: FIVE_LEVEL_RATINGS.map(formatInteger).join(', '),
            })}
            options={[10, 5].map(scale => ({ value: String(scale), label: formatIntegerRange(MIN_RATING, scale) }))}
            selectedValue={String(mapping.ratingScale)}
            onSelect={scale => setMapping({ ...mapping, ratingScale: scale === '5' ? 5 : 10 })}
        />
    );
}

export function RatingWordsSection({ loaded: { mapping, preview, setMapping } }: SectionProps): ReactNode {
    const { t, formatInteger } = useLocalization();
    if (preview.ratingWords.length === 0) return null;

    const options = [
        ...RATINGS.map(rating => ({ value: rating, label: formatInteger(rating) })),
        { value: null, label: t('import.skipRows') },
    ];
    return (
        <>
            <SectionHeader title={t('import.ratingWords')} />
            <RowGroup>
                {preview.ratingWords.map(({ key, label, rowCount }) => (
                    <SelectRow<number | null>
                        key={key}
                        label={label}
                        description={t('counts.rows', { count: rowCount })}
                        options={options}
                        selectedValue={mapping.wordRatings.get(key)}
                        onSelect={rating =>
                            setMapping({ ...mapping, wordRatings: new Map(mapping.wordRatings).set(key, rating) })
                        }
                    />
                ))}
            </RowGroup>
        </>
    );
}

export function LongNotesSection({ loaded: { mapping, preview, setMapping } }: SectionProps): ReactNode {
    const { t, formatInteger, joinLabels } = useLocalization();
    const lines = preview.rows?.longNoteLines ?? [];
    if (lines.length === 0) return null;

    const listedLines = joinLabels(...lines.slice(0, MAX_LISTED_LINE_COUNT).map(formatInteger));
    return (
        <ChoiceSection
            label={t('import.longNotes.title', { limit: MAX_NOTE_LENGTH })}
            hint={t('import.longNotes.lines', {
                lines: lines.length > MAX_LISTED_LINE_COUNT ? `${listedLines} …` : listedLines,
            })}
            options={[
                { value: 'shorten', label: t('import.longNotes.shorten') },
                { value: 'skip', label: t('import.skipRows') },
            ]}
            selectedValue={mapping.longNotePolicy}
            onSelect={longNotePolicy => setMapping({ ...mapping, longNotePolicy })}
        />
    );
}
