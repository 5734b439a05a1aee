import { resolveLocale } from './resolve-locale';

function createDevice(tags, overrides = {}) {
    const locales = tags.map(tag => ({
        languageCode: tag.split('-')[0],
        languageScriptCode: tag.match(/Han[st]/)?.[0] ?? null,
        regionCode: tag.match(/[A-Z]{2}$/)?.[0] ?? null,
    }));
    return { locales, uses24HourClock: null, firstWeekday: null, ...overrides };
}

test.each([
    ['de-AT', 'de', 'de-AT'],
    ['pt-PT', 'pt-BR', 'pt-PT'],
    ['no', 'nb', 'nb'],
    ['nn-NO', 'nb', 'nb-NO'],
    ['zh-CN', 'zh-Hans', 'zh-CN'],
    ['zh-Hant-TW', 'en', 'en'],
    ['th-TH', 'en', 'en'],
])('the system locale %s gives %s with the formats of %s', (tag, language, formatLocale) => {
    expect(resolveLocale('system', createDevice([tag]))).toMatchObject({ language, formatLocale });
});

test('an unsupported first language falls through to the next one', () => {
    expect(resolveLocale('system', createDevice(['ca-ES', 'es-ES'])).language).toBe('es');
});

test('a chosen language does not take the formats of another system language', () => {
    expect(resolveLocale('de', createDevice(['en-US'])).formatLocale).toBe('de');
});

test.each([
    ['en-US', 612],
    ['fr-CA', 612],
    ['en-GB', 595],
])('paper in %s is %d points wide', (tag, expectedWidth) => {
    expect(resolveLocale('de', createDevice([tag])).paperSize.width).toBe(expectedWidth);
});

test.each([
    ['de-DE', 1, 6],
    ['en-US', 2, 0],
    ['en-US', null, 6],
    ['de-DE', null, 0],
])('in %s the device weekday %s gives index %d', (tag, firstWeekday, expectedIndex) => {
    expect(resolveLocale('system', createDevice([tag], { firstWeekday })).firstWeekdayIndex).toBe(expectedIndex);
});
