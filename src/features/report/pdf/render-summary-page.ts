import type { LevelShare } from '@entities/statistics/labels';
import { splitEmphasis } from '@shared/i18n/emphasis';
import type { Localization } from '@shared/i18n/localization';
import type { ReportModel } from '../model/report-model';
import { renderHtml, type SafeHtml } from './html';
import { renderChart } from './render-chart';
import { renderTable } from './render-table';

function renderEmphasis(markup: string): SafeHtml[] {
    return splitEmphasis(markup).map(({ text, isBold }) => (isBold ? renderHtml`<b>${text}</b>` : renderHtml`${text}`));
}

function renderLevels(shares: readonly LevelShare[]): SafeHtml {
    const segments = shares
        .filter(share => share.dayCount > 0)
        .map(share => renderHtml`<i style="flex:${share.dayCount};background:${share.color}"></i>`);
    const labels = shares.map(
        ({ color, label, valueLabel }) =>
            renderHtml`<p><i class="swatch" style="background:${color}"></i>${label} <b>${valueLabel}</b></p>`
    );
    return renderHtml`<div class="levels">${segments}</div><div class="spread">${labels}</div>`;
}

export function renderSummaryPage(model: ReportModel, title: string, localization: Localization): SafeHtml {
    const { t } = localization;
    const figures = model.figures.map(
        ({ label, value, detail }) => renderHtml`<div class="figure">
            <p class="muted small">${label}</p><b>${value}</b><p class="muted small">${detail}</p>
        </div>`
    );
    return renderHtml`
        <header class="masthead">
            <div class="spread"><h1>${t('report.heading')}</h1><p class="muted end">${model.creationLabel}</p></div>
            <p class="period"><b>${model.periodLabel}</b></p>
            <p class="title user-text"><bdi>${title}</bdi></p>
        </header>
        <p class="summary">${renderEmphasis(model.summary)}</p>
        <div class="figures">${figures}</div>
        ${renderChart(model.statistics, localization)}
        <h2>${t('figures.daysByRating')}</h2>
        ${renderLevels(model.levelShares)}
        <div class="patterns">${model.patternTables.map(table => renderTable(table, table.rows, localization))}</div>
        <p class="guide muted small">${renderEmphasis(model.readingGuide)}</p>`;
}
