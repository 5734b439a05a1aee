interface TextSegment {
    readonly text: string;
    readonly isBold: boolean;
}

/** Splits a translation at its `<b>` tags, which must be balanced and not nested. */
export function splitEmphasis(markup: string): TextSegment[] {
    return markup.split(/<\/?b>/).map((text, index) => ({ text, isBold: index % 2 === 1 }));
}
