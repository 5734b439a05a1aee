import { buildEntry, buildLocalization, TODAY } from '@test/factories';
import { createLog } from '@entities/entry/log';
import { getRatingColors } from '@shared/theme/colors';
import { buildReportModel } from '../model/report-model';
import { renderReport } from './render-report';
import { wrapText } from './text-metrics';

const localization = buildLocalization();
const MARKUP = '</p><script>alert(1)</script><img src="x">';

function renderEntries(entries, { title = '', includeNotes = false, includeComparison = false } = {}) {
    const options = { range: { start: '2026-11-20', end: TODAY }, today: TODAY, includeNotes, includeComparison };
    return renderReport(buildReportModel(createLog(entries), options, localization), title, localization);
}

const entriesInPeriod = [buildEntry('2026-11-20', 7), buildEntry('2026-11-21', 8)];
const earlierEntries = [buildEntry('2026-11-18', 1), buildEntry('2026-11-19', 2)];

test('with notes off the document does not depend on the notes', () => {
    expect(renderEntries(entriesInPeriod.map(entry => ({ ...entry, note: 'private' })))).toBe(
        renderEntries(entriesInPeriod)
    );
});

test('with the comparison off the document does not depend on earlier days', () => {
    expect(renderEntries([...earlierEntries, ...entriesInPeriod])).toBe(renderEntries(entriesInPeriod));
});

test('with the comparison on the summary names the earlier average', () => {
    expect(renderEntries([...earlierEntries, ...entriesInPeriod], { includeComparison: true })).toContain(
        'against 1.5'
    );
});

test.each([
    ['Low', 2],
    ['Middle', 5],
    ['High', 8],
])('the level "%s" has a color key, with or without days', (label, rating) => {
    expect(renderEntries(entriesInPeriod)).toContain(`background:${getRatingColors(rating).fill}"></i>${label}`);
});

test('markup in the title and in notes is escaped', () => {
    const html = renderEntries([buildEntry(TODAY, 5, { note: MARKUP })], { title: MARKUP, includeNotes: true });
    expect(html).not.toMatch(/<script|<img/);
});

test('the document refers to no external resource', () => {
    expect(renderEntries(entriesInPeriod)).not.toMatch(/https?:|url\(|src=|href=|@import/);
});

test.each(['', 'one two  three\n\nfour', 'W'.repeat(500), `a ${'🙂'.repeat(90)} b`])(
    'wrapping keeps every character (case %#)',
    text => {
        expect(wrapText(text, 100).join('')).toBe(text);
    }
);
