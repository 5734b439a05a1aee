import { buildLocalization } from '@test/factories';
import { createFormatters } from './formatters';

test.each([
    ['ru', 1, '1 день'],
    ['ru', 3, '3 дня'],
    ['ru', 11, '11 дней'],
    ['ru', 21, '21 день'],
    ['cs', 2, '2 dny'],
    ['de', 3650, '3.650 Tage'],
])('without a native Intl.PluralRules, %s counts %d days as "%s"', (language, count, expected) => {
    expect(buildLocalization(language).t('counts.days', { count }).replace(/\s/g, ' ')).toBe(expected);
});

test('Arabic uses the dual', () => {
    expect(buildLocalization('ar').t('counts.days', { count: 2 })).toBe('يومان');
});

test('Arabic labels are not joined by a dot, which would read as a zero', () => {
    expect(buildLocalization('ar').joinLabels('١', '٢')).toBe('١، ٢');
});

test('only the language in use is loaded', () => {
    expect(Object.keys(buildLocalization('fi').i18n.store.data)).toEqual(['fi']);
});

test('an interpolated value is not interpreted as a placeholder or a key', () => {
    const value = '{{minimum}} $t(common.save) $&';
    expect(buildLocalization().t('import.reasons.invalidDate', { value, minimum: 1 })).toBe(
        `“${value}” is not a valid date`
    );
});

test('German dates use German names', () => {
    expect(buildLocalization('de').formatDate('2026-11-26', 'full')).toBe('Donnerstag, 26. November 2026');
});

test.each([
    [0.39, '+0,39'],
    [-0.98, '−0,98'],
    [0, '0,00'],
])('the slope %d is "%s" in Swedish', (value, expected) => {
    expect(buildLocalization('sv').formatSigned(value, 2)).toBe(expected);
});

test.each([
    ['en-US', null, /^12:05\sAM$/],
    ['en-US', true, /^00:05$/],
    ['en-GB', false, /^12:05\sam$/],
])('%s with uses24HourClock %s formats 00:05 as %s', (formatLocale, uses24HourClock, expected) => {
    expect(createFormatters({ formatLocale, uses24HourClock }).formatTime('00:05')).toMatch(expected);
});

test('a locale with another default calendar shows the Gregorian year', () => {
    expect(createFormatters({ formatLocale: 'ar-SA', uses24HourClock: null }).formatDate('2026-11-26', 'year')).toBe(
        '٢٠٢٦'
    );
});
