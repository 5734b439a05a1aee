import { createLockState, reduceLockState } from './lock-state';

/** Each event is a lifecycle state or "authenticated", `intervalMs` after the one before. */
function isUnlockedAfter(events, intervalMs = 100) {
    return events
        .map((name, index) => ({
            ...(name === 'authenticated' ? { type: name } : { type: 'lifecycleChanged', lifecycleState: name }),
            epochMs: index * intervalMs,
        }))
        .reduce(reduceLockState, createLockState(true)).isUnlocked;
}

test.each([
    ['a cold start', ['active'], false],
    ['a Face ID prompt', ['inactive', 'authenticated', 'active'], true],
    ['a PIN prompt in a separate activity', ['background', 'authenticated', 'active'], true],
    ['a PIN prompt whose result arrives late', ['background', 'active', 'authenticated'], true],
    ['opening the control center', ['authenticated', 'inactive', 'active'], true],
    ['leaving the app', ['authenticated', 'inactive', 'background', 'active'], false],
])('after %s (%j) isUnlocked is %s', (_name, events, expected) => {
    expect(isUnlockedAfter(events)).toBe(expected);
});

test('a success that arrives after the user has left does not unlock a later return', () => {
    expect(isUnlockedAfter(['background', 'authenticated', 'active'], 60_000)).toBe(false);
});
