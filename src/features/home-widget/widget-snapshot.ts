import type { RootState } from '@entities/persistence/root-state';
import { findDaySummary } from '@entities/statistics/day-summary';
import type { IsoDate } from '@shared/dates/calendar';

export interface WidgetSnapshot {
    readonly date: IsoDate;
    readonly checkedIn: boolean;
    readonly dayAverage: number | null;
    /** Epoch milliseconds. */
    readonly updatedAt: number;
}

export function createWidgetSnapshot(
    { log, settings, access }: RootState,
    today: IsoDate,
    epochMs: number
): WidgetSnapshot {
    const day = findDaySummary(log, today);
    // The home screen is outside the app lock.
    const showsAverage = access.fullAccess && !settings.lockEnabled;
    return {
        date: today,
        checkedIn: day !== undefined,
        dayAverage: day && showsAverage ? day.average : null,
        updatedAt: epochMs,
    };
}
