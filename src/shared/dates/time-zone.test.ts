import { createTimestamp, getTimestampAt } from './time-zone';

test.each([
    ['Europe/Berlin', '2026-11-27T00:30:15+01:00'],
    ['America/Los_Angeles', '2026-11-26T15:30:15-08:00'],
    ['Pacific/Auckland', '2026-11-27T12:30:15+13:00'],
    ['Asia/Kathmandu', '2026-11-27T05:15:15+05:45'],
    ['GMT+08:00', '2026-11-27T07:30:15+08:00'],
    ['America/St_Johns', '2026-11-26T20:00:15-03:30'],
])('an instant in %s is %s', (timeZone, expected) => {
    expect(getTimestampAt(Date.parse('2026-11-26T23:30:15.900Z'), timeZone)).toBe(expected);
});

test.each([
    ['before a clock change', '2025-03-30', '01:59', '+01:00'],
    ['that was skipped', '2025-03-30', '02:30', '+01:00'],
    ['after a clock change', '2025-03-30', '03:00', '+02:00'],
    ['that was repeated', '2025-10-26', '02:30', '+02:00'],
    ['after a repeated hour', '2025-10-26', '03:00', '+01:00'],
])('a wall time %s is kept as written', (_name, date, time, expectedOffset) => {
    expect(createTimestamp(date, time, 'Europe/Berlin')).toBe(`${date}T${time}:00${expectedOffset}`);
});
