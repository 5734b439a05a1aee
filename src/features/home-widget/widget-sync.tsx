import { useCallback, useSyncExternalStore } from 'react';
import { useDatabase } from '@entities/persistence/database-context';
import { readClock } from '@shared/dates/clock';
import { useToday } from '@shared/dates/today-provider';
import { useLocalization } from '@shared/i18n/localization-provider';
import { ignoreError } from '@shared/lib/async';
import { useServices } from '@shared/services/services-context';
import { useForegroundEffect } from '@shared/services/use-foreground-effect';
import { createWidgetSnapshot } from './widget-snapshot';
import { buildWidgetTimeline } from './widget-timeline';

/** Republishes the widget after every change of the state, the day or the language. */
export function WidgetSync(): null {
    const { widget } = useServices();
    const { store } = useDatabase();
    const state = useSyncExternalStore(store.subscribe, store.getState);
    const today = useToday();
    const localization = useLocalization();

    useForegroundEffect(
        useCallback(() => {
            const { epochMs, timeZone } = readClock();
            const snapshot = createWidgetSnapshot(state, today, epochMs);
            widget.publishTimeline(buildWidgetTimeline(snapshot, timeZone, localization)).catch(ignoreError);
        }, [widget, state, today, localization])
    );
    return null;
}
