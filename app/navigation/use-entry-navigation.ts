import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Entry } from '@entities/entry/entry';
import type { IsoDate } from '@shared/dates/calendar';
import type { StackRoutes } from './routes';

interface EntryNavigation {
    readonly openEntry: (entry: Entry) => void;
    readonly openNewEntry: (date: IsoDate) => void;
}

/** The functions keep their identity, so memoized list rows do not render again. */
export function useEntryNavigation(): EntryNavigation {
    const navigation = useNavigation<NavigationProp<StackRoutes>>();
    return useMemo(
        () => ({
            openEntry: entry => navigation.navigate('EditEntry', { entry }),
            openNewEntry: date => navigation.navigate('EditEntry', { date }),
        }),
        [navigation]
    );
}
