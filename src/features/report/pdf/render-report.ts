import { APP_NAME } from '@shared/app-identity';
import type { Localization } from '@shared/i18n/localization';
import { PALETTES } from '@shared/theme/colors';
import { renderLogoSvg } from '@shared/theme/logo';
import type { ReportModel } from '../model/report-model';
import { renderHtml, type SafeHtml } from './html';
import { computePageLayout, FOOTER_HEIGHT, LINE_HEIGHT, PAGE_MARGIN } from './page-layout';
import { paginateTables } from './pagination';
import { renderSummaryPage } from './render-summary-page';
import { renderTable } from './render-table';
import { buildStylesheet } from './stylesheet';
import { wrapText } from './text-metrics';

const LOGO_HTML: SafeHtml = { markup: renderLogoSvg(22, PALETTES.light.ink) };

function renderDetailPages(model: ReportModel, title: string, localization: Localization): SafeHtml[] {
    const { pageHeight, contentWidth, noteWidth } = computePageLayout(localization.paperSize);
    const reportLine = localization.joinLabels(localization.t('report.heading'), model.periodLabel);
    const headerHeight = wrapText(`${reportLine}\n${title}`, contentWidth).length * LINE_HEIGHT;
    const bodyHeight = pageHeight - PAGE_MARGIN - headerHeight - FOOTER_HEIGHT;
    return paginateTables(model.detailTables, bodyHeight, noteWidth).map(
        slices => renderHtml`
            <header><p class="muted">${reportLine}</p><p class="user-text"><bdi>${title}</bdi></p></header>
            ${slices.map(({ table, rows }) => renderTable(table, rows, localization))}`
    );
}

/** A self-contained document with one `.page` element per sheet of `localization.paperSize`. */
export function renderReport(model: ReportModel, title: string, localization: Localization): string {
    const { t, language, isRightToLeft, paperSize } = localization;
    const pageBodies = [
        renderSummaryPage(model, title, localization),
        ...renderDetailPages(model, title, localization),
    ];
    const pages = pageBodies.map(
        (body, index) => renderHtml`<div class="page">
            ${body}
            <footer class="spread">
                <span class="brand">${LOGO_HTML}${APP_NAME}</span>
                <span class="muted">${t('report.page', { page: index + 1, total: pageBodies.length })}</span>
            </footer>
        </div>`
    );
    return renderHtml`<!DOCTYPE html>
        <html lang="${language}" dir="${isRightToLeft ? 'rtl' : 'ltr'}">
            <head>
                <meta charset="utf-8">
                <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
                <title>${t('report.heading')}</title>
                <style>${{ markup: buildStylesheet(paperSize) }}</style>
            </head>
            <body>${pages}</body>
        </html>`.markup;
}
