/** Divides integers and rounds halves away from zero, without the binary fraction errors of `toFixed`. */
export function roundQuotient(numerator: number, denominator: number): number {
    const magnitude = Math.floor((2 * Math.abs(numerator) + denominator) / (2 * denominator));
    return numerator < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** The mean of `count` integers that add up to `sum`, rounded to one decimal. */
export function computeMean(sum: number, count: number): number {
    return roundQuotient(sum * 10, count) / 10;
}

export function computePercent(part: number, total: number): number {
    return roundQuotient(part * 100, total);
}
