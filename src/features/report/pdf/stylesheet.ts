import type { PaperSize } from '@shared/services/types';
import { PALETTES } from '@shared/theme/colors';
import {
    CELL_PADDING,
    computePageLayout,
    DAILY_COLUMN_WIDTHS,
    FOOTER_HEIGHT,
    LINE_HEIGHT,
    NOTE_SPACING,
    NOTE_TIME_WIDTH,
    PAGE_MARGIN,
    TABLE_FONT_SIZE,
    TABLE_TITLE_HEIGHT,
} from './page-layout';

/** Uses system fonts, because neither platform's print renderer waits for web fonts. */
export function buildStylesheet(paperSize: PaperSize): string {
    const { ink, muted, line, well } = PALETTES.light;
    const { pageWidth, pageHeight, noteWidth } = computePageLayout(paperSize);
    return `
@page { size: ${paperSize.width}pt ${paperSize.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body {
    color: ${ink};
    font: ${TABLE_FONT_SIZE}px/${LINE_HEIGHT}px -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
    font-variant-ligatures: no-common-ligatures;
    overflow-wrap: break-word;
}
.page {
    position: relative;
    width: ${pageWidth}px;
    min-height: ${pageHeight}px;
    padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px ${FOOTER_HEIGHT}px;
}
.page + .page { page-break-before: always; }
footer { position: absolute; left: ${PAGE_MARGIN}px; right: ${PAGE_MARGIN}px; bottom: 0; }
.brand { display: flex; align-items: center; font-weight: 700; }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
footer.spread { align-items: center; }
.muted { color: ${muted}; }
.end { text-align: end; }
.user-text { width: fit-content; max-width: 100%; }

.masthead { padding-bottom: 8px; border-bottom: 2px solid ${ink}; }
h1 { font-size: 22px; line-height: 28px; }
h2 { height: ${TABLE_TITLE_HEIGHT}px; padding-top: 14px; font-size: 13px; line-height: 18px; white-space: nowrap; }
.title, .period { font-size: 13px; line-height: 18px; }
.summary { margin: 10px 0; font-size: 13px; line-height: 19px; }
.figures { display: flex; gap: 6px; }
.figure { flex: 1; min-width: 0; padding: 6px 8px; border: 1px solid ${line}; border-radius: 10px; }
.figure b { display: block; font-size: 21px; line-height: 26px; }
.small { font-size: 10px; line-height: 13px; }

.legend span { margin-inline-start: 10px; white-space: nowrap; }
.legend i { display: inline-block; margin-inline-end: 4px; vertical-align: middle; border-radius: 4px; }
.legend .dot { width: 7px; height: 7px; border: 1px solid ${muted}; }
.legend .line { width: 14px; border-top: 2px solid ${ink}; }
.legend .range { height: 11px; border-left: 4px solid ${line}; }
.chart { position: relative; }
.chart svg { display: block; margin-inline-start: auto; }
.chart span { position: absolute; white-space: nowrap; }
.levels { display: flex; gap: 2px; height: 12px; margin-bottom: 4px; }
.levels i, .swatch { min-width: 3px; border: 1px solid ${muted}; border-radius: 3px; }
.swatch { display: inline-block; width: 8px; height: 8px; margin-inline-end: 4px; }
.patterns { display: flex; gap: 24px; }
.patterns section { flex: 1; min-width: 0; }
.footnote { margin-top: 4px; }
.guide { margin-top: 12px; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { page-break-inside: avoid; }
th, td { padding: ${CELL_PADDING}px 0; text-align: start; }
th { padding-inline-end: 4px; color: ${muted}; font-weight: 400; vertical-align: bottom; border-bottom: 1px solid ${ink}; }
td { vertical-align: top; white-space: nowrap; border-bottom: 1px solid ${line}; }
.pattern td { padding: 2px 0; }
.pattern .detail { width: 68px; padding-inline-end: 0; text-align: end; }
.with-notes .label { width: ${DAILY_COLUMN_WIDTHS.label}px; }
.with-notes .average { width: ${DAILY_COLUMN_WIDTHS.average}px; }
.with-notes .detail { width: ${DAILY_COLUMN_WIDTHS.detail}px; }
.meter { display: flex; align-items: center; height: ${LINE_HEIGHT}px; max-width: 170px; padding-inline-end: 14px; }
.meter b { flex: none; width: 30px; }
.track { flex: 1; height: 6px; border-radius: 3px; background: ${well}; }
.track i { display: block; height: 6px; border: 0.5px solid ${muted}; border-radius: 3px; }
.note { display: flex; }
.note + .note { margin-top: ${NOTE_SPACING}px; }
.note span { flex: none; width: ${NOTE_TIME_WIDTH}px; }
.note p { max-width: ${noteWidth}px; white-space: pre-line; }
`;
}
