/** Markup that `renderHtml` inserts without escaping. */
export interface SafeHtml {
    readonly markup: string;
}

type HtmlValue = SafeHtml | string | number | false | readonly HtmlValue[];

const SPECIAL_CHARACTERS = /[&<>"']/g;

function serializeValue(value: HtmlValue): string {
    if (typeof value === 'string') {
        return value.replace(SPECIAL_CHARACTERS, character => `&#${character.charCodeAt(0)};`);
    }
    if (typeof value === 'number') return String(value);
    if (value === false) return '';
    return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, so user text cannot become markup. */
export function renderHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
    return {
        markup: literals.reduce((markup, literal, index) => markup + serializeValue(values[index - 1]) + literal),
    };
}
