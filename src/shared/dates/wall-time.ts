import type { WallTime } from './calendar';

export const MINUTES_PER_DAY = 1440;

export function isWallTime(text: string): boolean {
    return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function getMinuteOfDay(time: WallTime): number {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** `minuteOfDay` wraps around midnight. */
export function getWallTime(minuteOfDay: number): WallTime {
    const minutes = (minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');
}
