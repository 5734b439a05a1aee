import { alea } from 'seedrandom';
import { v4 as createUuid } from 'uuid';
import { createEntry, MAX_RATING, MIN_RATING, type Entry } from '@entities/entry/entry';
import { addDays, getWeekdayIndex, type IsoDate } from '@shared/dates/calendar';
import type { ClockReading } from '@shared/dates/clock';
import { createTimestamp, getTimestampAt, getTimestampDate, getTimestampTime } from '@shared/dates/time-zone';
import { getMinuteOfDay, getWallTime } from '@shared/dates/wall-time';
import { listIntegers } from '@shared/lib/collections';

const MAX_DAY_COUNT = 3650;
const ENTRIES_PER_DAY = 1.5;
const GAP_PROBABILITY = 0.1;
const NOTE_PROBABILITY = 0.4;

const LOW_NOTES = [
    'Slept badly, cancelled dinner.',
    'Headache on waking.',
    'Too many meetings, no break.',
    'Anxious before the appointment.',
    'Headache again after a day at the screen.',
];
const HIGH_NOTES = [
    'Long walk at lunch, head much clearer.',
    'Slept seven hours.',
    'Good talk with my sister.',
    'Coffee with Zoë at the café.',
    'Short walk, then cooked properly.',
];

/** Invented entries that end today, with slow waves, lower Mondays and higher evenings. Oldest first. */
export function generateSampleEntries(
    entryCount: number,
    { epochMs, timeZone }: ClockReading,
    seed: number = 7
): Entry[] {
    const nextRandom = alea(String(seed));
    const now = getTimestampAt(epochMs, timeZone);
    const today = getTimestampDate(now);
    const dayCount = Math.min(MAX_DAY_COUNT, Math.ceil(entryCount / ENTRIES_PER_DAY));
    const loggedDaysAgo = listIntegers(dayCount).filter(daysAgo => daysAgo === 0 || nextRandom() > GAP_PROBABILITY);

    function pickItem<Item>(items: readonly Item[]): Item {
        return items[Math.floor(nextRandom() * items.length)];
    }

    function generateRating(date: IsoDate, daysAgo: number, minuteOfDay: number): number {
        const wave = 5.6 + 0.9 * Math.cos(daysAgo / 24) + 0.7 * Math.cos(daysAgo / 170);
        const pattern = (getWeekdayIndex(date) === 0 ? -1.2 : 0) + (minuteOfDay >= 17 * 60 ? 0.7 : 0);
        const noise = (nextRandom() + nextRandom() - 1) * 2.4;
        return Math.min(MAX_RATING, Math.max(MIN_RATING, Math.round(wave + pattern + noise)));
    }

    function generateEntry(daysAgo: number): Entry {
        const date = addDays(today, -daysAgo);
        const lastMinute = daysAgo === 0 ? getMinuteOfDay(getTimestampTime(now)) : 23 * 60;
        const firstMinute = Math.min(7 * 60, lastMinute);
        const minuteOfDay = firstMinute + Math.floor(nextRandom() * (lastMinute - firstMinute));
        const rating = generateRating(date, daysAgo, minuteOfDay);
        const recordedAt = createTimestamp(date, getWallTime(minuteOfDay), timeZone);
        return createEntry({
            id: createUuid({ random: new Uint8Array(16).map(() => nextRandom() * 256) }),
            rating,
            note: nextRandom() < NOTE_PROBABILITY ? pickItem(rating <= 5 ? LOW_NOTES : HIGH_NOTES) : null,
            recordedAt,
            source: 'manual',
            createdAt: Date.parse(recordedAt),
        });
    }

    return listIntegers(entryCount)
        .map(index => generateEntry(loggedDaysAgo[index] ?? pickItem(loggedDaysAgo)))
        .sort((first, second) => first.createdAt - second.createdAt);
}
