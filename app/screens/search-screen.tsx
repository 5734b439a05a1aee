import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryList } from '@widgets/entry-list/entry-list';
import { LevelFilter, SearchField } from '@features/search/search-controls';
import { searchEntries } from '@features/search/search-entries';
import { SearchSummary } from '@features/search/search-summary';
import { useSearchIndex } from '@features/search/use-search-index';
import type { RatingLevel } from '@entities/statistics/rating-level';
import { Screen } from '@shared/ui/screen';
import type { StackScreenProps } from '../navigation/routes';
import { useEntryNavigation } from '../navigation/use-entry-navigation';

export function SearchScreen({ navigation }: StackScreenProps<'Search'>): ReactNode {
    const { t } = useTranslation();
    const { openEntry } = useEntryNavigation();
    const index = useSearchIndex();
    const [query, setQuery] = useState('');
    const [level, setLevel] = useState<RatingLevel | null>(null);
    const deferredQuery = useDeferredValue(query);

    // Memoized on the deferred query, so a keystroke renders the field without waiting for the results.
    const results = useMemo(() => {
        const result = index && searchEntries(index, deferredQuery, level);
        const header = (
            <View className="gap-2">
                <LevelFilter level={level} onChange={setLevel} />
                <SearchSummary result={result} overallAverage={index?.overallAverage ?? null} />
            </View>
        );
        return <EntryList entries={result?.entries ?? []} header={header} onOpenEntry={openEntry} />;
    }, [index, deferredQuery, level, openEntry]);

    return (
        <Screen title={t('search.title')} onBack={navigation.goBack}>
            <View className="px-4 pb-2">
                <SearchField query={query} onChange={setQuery} />
            </View>
            {results}
        </Screen>
    );
}
