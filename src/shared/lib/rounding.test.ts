import { computeMean, computePercent, roundQuotient } from './rounding';

test.each([
    [23, 20, 1.2],
    [11, 2, 5.5],
    [20, 3, 6.7],
    [87, 20, 4.4],
])('the mean of sum %d over %d values is %d', (sum, count, expected) => {
    expect(computeMean(sum, count)).toBe(expected);
});

test.each([
    [10, 30, 33],
    [1, 8, 13],
    [29, 200, 15],
])('%d of %d is %d percent', (part, total, expected) => {
    expect(computePercent(part, total)).toBe(expected);
});

test('a negative half rounds away from zero', () => {
    expect(roundQuotient(-195, 2)).toBe(-98);
});

test('a small negative quotient rounds to positive zero', () => {
    expect(roundQuotient(-1, 10)).toBe(0);
});
