import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createRequiredContext } from '../lib/required-context';
import { useServices } from '../services/services-context';
import type { IsoDate } from './calendar';
import { readClock } from './clock';
import { getTimestampAt, getTimestampDate, MS_PER_MINUTE } from './time-zone';

const [TodayContext, useToday] = createRequiredContext<IsoDate>('TodayProvider');
export { useToday };

function readToday(): IsoDate {
    const { epochMs, timeZone } = readClock();
    return getTimestampDate(getTimestampAt(epochMs, timeZone));
}

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
    const { lifecycle } = useServices();
    const [today, setToday] = useState(readToday);

    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        // Polls on each minute boundary, because a timer set for midnight misses clock and zone changes.
        function refreshToday(): void {
            setToday(readToday());
            clearTimeout(timer);
            timer = setTimeout(refreshToday, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
        }
        refreshToday();
        const unsubscribe = lifecycle.subscribeToState(refreshToday);
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }, [lifecycle]);

    return <TodayContext value={today}>{children}</TodayContext>;
}
