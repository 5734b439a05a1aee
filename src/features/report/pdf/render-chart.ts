import { computeChartGeometry, getLineKind } from '@entities/statistics/chart-geometry';
import { formatDateTick } from '@entities/statistics/labels';
import type { PeriodStatistics } from '@entities/statistics/period-statistics';
import type { Localization } from '@shared/i18n/localization';
import { PALETTES } from '@shared/theme/colors';
import { renderHtml, type SafeHtml } from './html';
import { computePageLayout } from './page-layout';

/** What page 1 needs apart from the plot, in the language with the longest texts. */
const RESERVED_PAGE_HEIGHT = 790;
const AXIS_SIZE = 18;
const LABEL_HALF_HEIGHT = 7;

export function renderChart(statistics: PeriodStatistics, localization: Localization): SafeHtml {
    const { t, isRightToLeft, formatInteger } = localization;
    const { contentWidth, pageHeight } = computePageLayout(localization.paperSize);
    const width = contentWidth - AXIS_SIZE;
    const height = pageHeight - RESERVED_PAGE_HEIGHT;
    const geometry = computeChartGeometry(statistics, {
        width,
        height,
        palette: PALETTES.light,
        isRightToLeft,
    });

    const paths = geometry.strokes.map(
        stroke => renderHtml`<path d="${stroke.path}" stroke="${stroke.color}"
            stroke-width="${stroke.width}" stroke-opacity="${stroke.opacity ?? 1}"/>`
    );
    const ratingLabels = geometry.ratingTicks.map(({ rating, y }) => {
        const style = `inset-inline-start:0;top:${y - LABEL_HALF_HEIGHT}px`;
        return renderHtml`<span style="${style}">${formatInteger(rating)}</span>`;
    });
    const dateLabels = geometry.dateTicks.map(({ date, labelStart, labelWidth, align }) => {
        const style = `inset-inline-start:${AXIS_SIZE + labelStart}px;bottom:0;width:${labelWidth}px;text-align:${align}`;
        return renderHtml`<span style="${style}">${formatDateTick(date, statistics, localization)}</span>`;
    });

    return renderHtml`
        <div class="spread">
            <h2>${t('chart.title')}</h2>
            <p class="legend muted small end">
                <span><i class="dot"></i>${t('chart.dailyAverage')}</span>
                <span><i class="line"></i>${t(`chart.line.${getLineKind(statistics)}`)}</span>
                ${geometry.hasRangeBars && renderHtml`<span><i class="range"></i>${t('chart.dayRange')}</span>`}
            </p>
        </div>
        <div class="chart muted small" style="height:${height + AXIS_SIZE - 4}px">
            <svg width="${width}" height="${height}" fill="none" stroke-linecap="round" stroke-linejoin="round">
                ${paths}
            </svg>
            ${ratingLabels}${dateLabels}
        </div>`;
}
