import { getCalendars } from 'expo-localization';

export interface ClockReading {
    readonly epochMs: number;
    readonly timeZone: string;
}

export function readClock(): ClockReading {
    const timeZone = getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return { epochMs: Date.now(), timeZone };
}
