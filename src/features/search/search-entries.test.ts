import { buildEntry } from '@test/factories';
import { completeTask } from '@test/tasks';
import { createLog } from '@entities/entry/log';
import { buildSearchIndex, searchEntries } from './search-entries';

function buildIndex(entries) {
    return completeTask(buildSearchIndex(createLog(entries)));
}

const index = buildIndex([
    buildEntry('2026-09-01', 2, { note: 'Headache all day' }),
    buildEntry('2026-10-01', 5, { note: 'Long walk, slight headache' }),
    buildEntry('2026-10-02', 9, { note: 'Walk' }),
    buildEntry('2026-10-03', 3),
]);

function listMatchRatings(query, level = null) {
    return searchEntries(index, query, level).entries.map(entry => entry.rating);
}

test.each([
    ['Café', 'CAFE'],
    ['cafe', 'café'],
    ['Straße', 'strasse'],
    ['İyi', 'iyi'],
    ['Łódź', 'lodz'],
    ['ЁЛКА', 'елка'],
    ['صُدَاع', 'صداع'],
    ['散歩した', '散歩'],
    ['a (b) .*', '(b) .*'],
])('the note "%s" matches "%s"', (note, query) => {
    expect(searchEntries(buildIndex([buildEntry('2026-10-01', 5, { note })]), query, null).entries).toHaveLength(1);
});

test('matches are newest first', () => {
    expect(listMatchRatings('headache')).toEqual([5, 2]);
});

test('every word of the query must match', () => {
    expect(listMatchRatings('headache walk')).toEqual([5]);
});

test('a level narrows the matches', () => {
    expect(listMatchRatings('walk', 'high')).toEqual([9]);
});

test('a level alone also matches entries without a note', () => {
    expect(listMatchRatings('', 'low')).toEqual([3, 2]);
});

test('the averages are means of single ratings', () => {
    expect([searchEntries(index, 'headache', null).average, index.overallAverage]).toEqual([3.5, 4.8]);
});

test('a blank query without a level is no search', () => {
    expect(searchEntries(index, '  ', null)).toBeNull();
});
