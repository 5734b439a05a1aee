import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useLocalization } from '@shared/i18n/localization-provider';
import { Card } from '@shared/ui/card';
import { Figure, FigureRow } from '@shared/ui/figure';
import { MessageCard } from '@shared/ui/message-card';
import type { SearchResult } from './search-entries';

interface SearchSummaryProps {
    result: SearchResult | null;
    overallAverage: number | null;
}

export function SearchSummary({ result, overallAverage }: SearchSummaryProps): ReactNode {
    const { t, formatInteger, formatAverage } = useLocalization();
    if (result === null) return <MessageCard icon={Search} title={t('search.hintTitle')} message={t('search.hint')} />;
    if (result.average === null || overallAverage === null) {
        return <MessageCard icon={Search} title={t('search.noMatches')} message={t('search.noMatchesHint')} />;
    }
    return (
        <Card aria-live="polite">
            <FigureRow>
                <Figure
                    testID="search-count"
                    label={t('search.matches')}
                    value={formatInteger(result.entries.length)}
                />
                <Figure
                    testID="search-average"
                    label={t('search.matchAverage')}
                    value={formatAverage(result.average)}
                />
                <Figure
                    testID="search-overall"
                    label={t('search.overallAverage')}
                    value={formatAverage(overallAverage)}
                />
            </FigureRow>
        </Card>
    );
}
