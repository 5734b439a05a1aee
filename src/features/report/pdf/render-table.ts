import { MAX_RATING } from '@entities/entry/entry';
import type { Localization } from '@shared/i18n/localization';
import { getRatingColors } from '@shared/theme/colors';
import type { ReportNote, ReportRow, ReportTable, ValueRow } from '../model/report-tables';
import { renderHtml, type SafeHtml } from './html';

function renderBar({ barRating, remark }: ValueRow): SafeHtml {
    if (barRating === null) return renderHtml`<span class="muted small">${remark}</span>`;
    const style = `width:${Math.round((barRating / MAX_RATING) * 100)}%;background:${getRatingColors(barRating).fill}`;
    return renderHtml`<span class="track"><i style="${style}"></i></span>`;
}

function renderNote({ time, text }: ReportNote): SafeHtml {
    return renderHtml`<div class="note"><span class="muted">${time}</span><p dir="auto">${text}</p></div>`;
}

function renderRow(row: ReportRow, table: ReportTable): SafeHtml {
    if (row.kind === 'gap') {
        const columnCount = 2 + table.detailColumns.length + (table.hasNotesColumn ? 1 : 0);
        return renderHtml`<tr><td class="muted" colspan="${columnCount}">${row.label}</td></tr>`;
    }
    return renderHtml`<tr>
        <td>${row.label}</td>
        <td><div class="meter"><b>${row.averageLabel}</b>${renderBar(row)}</div></td>
        ${row.details.map(detail => renderHtml`<td class="detail">${detail}</td>`)}
        ${table.hasNotesColumn && renderHtml`<td>${row.notes.map(renderNote)}</td>`}
    </tr>`;
}

/** `rows` is the part of `table` that is on one page. */
export function renderTable(table: ReportTable, rows: readonly ReportRow[], { t }: Localization): SafeHtml {
    return renderHtml`<section>
        <h2>${table.title}</h2>
        <table class="${table.kind} ${table.hasNotesColumn && 'with-notes'}">
            <thead><tr>
                <th class="label">${table.labelColumn}</th>
                <th class="average">${t('figures.average')}</th>
                ${table.detailColumns.map(column => renderHtml`<th class="detail">${column}</th>`)}
                ${table.hasNotesColumn && renderHtml`<th>${t('report.notes')}</th>`}
            </tr></thead>
            <tbody>${rows.map(row => renderRow(row, table))}</tbody>
        </table>
        ${table.footnotes.length > 0 && renderHtml`<p class="footnote small">${table.footnotes.join(' ')}</p>`}
    </section>`;
}
