import { createEntry, getEntryTime, type Entry } from '@entities/entry/entry';
import { createLog, getMonthEntries, listLoggedMonths, type Log } from '@entities/entry/log';
import { addDays, type IsoDate } from '@shared/dates/calendar';
import type { ClockReading } from '@shared/dates/clock';
import type { LanguageTag } from '@shared/i18n/languages';
import { createLocalization, type Localization } from '@shared/i18n/localization';
import { resolveLocale } from '@shared/i18n/resolve-locale';

export const TODAY: IsoDate = '2026-11-26';
export const CLOCK: ClockReading = { epochMs: Date.parse('2026-11-26T19:30:00+01:00'), timeZone: 'Europe/Berlin' };

let entryCount = 0;

/** `wallClock` is `YYYY-MM-DD` or `YYYY-MM-DD HH:MM`. */
export function buildEntry(wallClock: string, rating: number, overrides: Partial<Entry> = {}): Entry {
    const [date, time = '09:00'] = wallClock.split(' ');
    const recordedAt = `${date}T${time}:00+01:00`;
    const id = `entry-${++entryCount}`;
    return {
        ...createEntry({ id, rating, note: null, recordedAt, source: 'manual', createdAt: Date.parse(recordedAt) }),
        ...overrides,
    };
}

/** One item per consecutive day from `start`: a rating, several ratings, or null for a gap. */
export function buildDailyLog(start: IsoDate, days: readonly (number | number[] | null)[]): Log {
    return createLog(
        days.flatMap((ratings, index) =>
            [ratings ?? []].flat().map(rating => buildEntry(addDays(start, index), rating))
        )
    );
}

export function listAllEntries(log: Log): Entry[] {
    return listLoggedMonths(log).flatMap(month => getMonthEntries(log, month));
}

/** The user-visible values, in the notation of test/fixtures/import/expected.json. */
export function formatEntry(entry: Entry): string {
    return [entry.localDate, getEntryTime(entry), entry.rating, entry.note].filter(value => value !== null).join(' ');
}

export function buildLocalization(language: LanguageTag = 'en', regionCode: string = 'GB'): Localization {
    const locales = [{ languageCode: 'en', regionCode }];
    return createLocalization(resolveLocale(language, { locales, uses24HourClock: null, firstWeekday: null }));
}
