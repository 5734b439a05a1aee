import type { PaperSize } from '@shared/services/types';

// All lengths are CSS pixels. The stylesheet and the pagination both use them.

export const PAGE_MARGIN = 48;
export const TABLE_FONT_SIZE = 11;
export const LINE_HEIGHT = 15;
export const CELL_PADDING = 3;
/** A row's height beyond its text: the padding and a 1px border. */
export const ROW_SPACING = 2 * CELL_PADDING + 1;
export const NOTE_SPACING = 2;
export const TABLE_TITLE_HEIGHT = 36;
export const FOOTER_HEIGHT = 30;
export const DAILY_COLUMN_WIDTHS = { label: 150, average: 92, detail: 80 };
export const NOTE_TIME_WIDTH = 62;

const CHROMIUM_POINTS_PER_PIXEL = 0.75;
const WEBKIT_POINTS_PER_PIXEL = 0.8;
const SPARE_PAGE_HEIGHT = 4;

export interface PageLayout {
    readonly pageWidth: number;
    readonly pageHeight: number;
    readonly contentWidth: number;
    readonly noteWidth: number;
}

/** WebKit shrinks a too wide page to Chromium's scale. The height fits at either scale and leaves the bottom margin. */
export function computePageLayout(paperSize: PaperSize): PageLayout {
    const pageWidth = Math.floor(paperSize.width / CHROMIUM_POINTS_PER_PIXEL);
    const contentWidth = pageWidth - 2 * PAGE_MARGIN;
    const { label, average, detail } = DAILY_COLUMN_WIDTHS;
    return {
        pageWidth,
        pageHeight: Math.floor(paperSize.height / WEBKIT_POINTS_PER_PIXEL) - SPARE_PAGE_HEIGHT,
        contentWidth,
        noteWidth: contentWidth - label - average - detail - NOTE_TIME_WIDTH,
    };
}
