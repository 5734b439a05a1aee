import 'intl-pluralrules';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGE_TAGS } from './languages';
import { loadTranslations } from './translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(node, prefix = '') {
    return Object.entries(node).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`)
    );
}

function readStrings(language) {
    return Object.fromEntries(flattenStrings(loadTranslations(language)));
}

function listPlaceholders(text, ignoresCount) {
    return (text.match(/\{\{.*?\}\}|<\/?b>/g) ?? []).filter(token => !(ignoresCount && token.includes('count'))).sort();
}

function readSourceText() {
    return ['app', 'src', 'plugins']
        .flatMap(directory => readdirSync(directory, { recursive: true }).map(path => join(directory, path)))
        .filter(path => /\.tsx?$/.test(path) && !path.includes('.test.'))
        .map(path => readFileSync(path, 'utf8'))
        .join('\n');
}

const english = readStrings('en');

describe.each(LANGUAGE_TAGS)('%s', language => {
    const strings = readStrings(language);

    test('has exactly the keys of English, in its own plural forms', () => {
        const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
        const expectedKeys = Object.keys(english).flatMap(key =>
            PLURAL_SUFFIX.test(key) ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)) : key
        );
        expect(new Set(Object.keys(strings))).toEqual(new Set(expectedKeys));
    });

    test('keeps every placeholder and tag', () => {
        for (const [key, text] of Object.entries(strings)) {
            // Arabic expresses these counts through the noun.
            const ignoresCount = language === 'ar' && /_(zero|one|two)$/.test(key);
            const expected = listPlaceholders(english[key.replace(PLURAL_SUFFIX, '_other')], ignoresCount);
            expect([key, listPlaceholders(text, ignoresCount)]).toEqual([key, expected]);
        }
    });
});

test.each(LANGUAGE_TAGS.filter(language => language !== 'en'))('%s leaves no sentence in English', language => {
    const copiedSentences = Object.entries(readStrings(language)).filter(
        ([key, text]) => text === english[key] && /\w+ \w+ \w+/.test(text)
    );
    expect(copiedSentences).toEqual([]);
});

test('every key is used in the source', () => {
    const source = readSourceText();
    const keyPatterns = [...source.matchAll(/\bt\(\s*`(.+?)`/g)].map(
        ([, template]) => new RegExp(`^${template.replace(/\$\{.+?\}/g, '\\w+')}$`)
    );
    // These two groups are read as properties instead of through t().
    const isReadDirectly = key =>
        (key.startsWith('native.') && source.includes(key)) || key.startsWith('import.headerWords.');

    const unusedKeys = Object.keys(english)
        .map(key => key.replace(PLURAL_SUFFIX, ''))
        .filter(
            key =>
                !source.includes(`'${key}'`) && !isReadDirectly(key) && !keyPatterns.some(pattern => pattern.test(key))
        );

    expect(unusedKeys).toEqual([]);
});
