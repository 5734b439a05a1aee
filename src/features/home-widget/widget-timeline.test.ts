import { buildDailyLog, buildLocalization, CLOCK, TODAY } from '@test/factories';
import { createWidgetSnapshot } from './widget-snapshot';
import { buildWidgetTimeline } from './widget-timeline';

function buildFrames(ratings, { fullAccess = true, lockEnabled = false } = {}) {
    const state = { log: buildDailyLog(TODAY, [ratings]), settings: { lockEnabled }, access: { fullAccess } };
    return buildWidgetTimeline(createWidgetSnapshot(state, TODAY, CLOCK.epochMs), CLOCK.timeZone, buildLocalization());
}

test.each([
    [[], 'Not checked in yet'],
    [[7], 'Checked in today ✓ (avg 7)'],
    [[4, 7], 'Checked in today ✓ (avg 5.5)'],
])('the ratings %j show "%s"', (ratings, expected) => {
    expect(buildFrames(ratings)[0].statusLabel).toBe(expected);
});

describe.each([{ fullAccess: false }, { lockEnabled: true }])('with %j', options => {
    test('only the status is shown', () => {
        expect(buildFrames([7], options)[0].statusLabel).toBe('Checked in today ✓');
    });

    test('nothing in the timeline depends on the rating', () => {
        expect(buildFrames([1], options)).toEqual(buildFrames([10], options));
    });
});

test('the next frame starts at local midnight and is not checked in', () => {
    expect(buildFrames([7])[1]).toMatchObject({
        date: '2026-11-27',
        startsAtMs: Date.parse('2026-11-27T00:00+01:00'),
        statusLabel: 'Not checked in yet',
    });
});

test('the last frame names no date, because it stays indefinitely', () => {
    expect(buildFrames([7]).at(-1)).toMatchObject({ dateLabel: 'Today', isCheckedIn: false });
});
