import escapeHtml from 'escape-html';

import { cellText, type Column } from '@/features/breakdown/rules/columns';
import { flatRows, type Group, GROUPING_LABELS } from '@/features/breakdown/rules/grouping';
import { type Row, totalOf } from '@/features/breakdown/rules/rows';
import type { Paper } from '@/features/core/share/Sharing';
import { formatMoney, type NumberStyle } from '@/model/numberText';
import type { ReportMeta } from '@/model/reportMeta';
import { countOf } from '@/utils/text';

import { columnShares, reportStyle } from './reportStyle';

export interface Report {
  meta: ReportMeta;
  filterPhrases: readonly string[];
  columns: readonly Column[];
  groups: readonly Group[];
  numberStyle: NumberStyle;
  paper: Paper;
}

/** Longer text would make a narrow column taller than the page, so it runs beneath its row. */
const isLong = (text: string): boolean => text.length > 240;

const classOf = ({ kind, isScript }: Column): string =>
  kind ? ' class="figure"' : isScript ? ' class="script"' : '';
const dot = (color?: string): string =>
  color ? `<span class="dot" style="background:${escapeHtml(color)}"></span>` : '';

function header({ meta, filterPhrases }: Report, rowCount: number): string {
  const facts = Object.entries({
    Draft: meta.draft,
    Date: meta.date,
    'Prepared by': meta.preparedBy,
    Department: meta.department,
    'Grouped by': meta.groupBy === 'none' ? '' : GROUPING_LABELS[meta.groupBy],
    Filters: filterPhrases.join(' · '),
    Rows: String(rowCount),
  }).flatMap(([name, value]) =>
    value ? `<div><dt>${name}</dt><dd>${escapeHtml(value)}</dd></div>` : [],
  );
  const notes = meta.notes && `<p>${escapeHtml(meta.notes)}</p>`;
  return `<header><h1>${escapeHtml(meta.productionTitle)}</h1><dl>${facts.join('')}</dl>${notes}</header>`;
}

/** The breakdown as a page to print. All of the user's text is escaped. */
export function reportHtml(report: Report): string {
  const { meta, columns, groups, numberStyle, paper } = report;
  const rows = flatRows(groups);
  const texts = new Map(
    rows.map((row) => [row, columns.map((column) => cellText(column, row, numberStyle))]),
  );
  const across = (kind: string, html: string, tag: string = 'td'): string =>
    `<tr class="${kind}"><${tag} colspan="${columns.length}">${html}</${tag}></tr>`;
  const sum = (kind: string, label: string, summed: readonly Row[]): string =>
    across(kind, `${label} ${escapeHtml(formatMoney(totalOf(summed), numberStyle))}`);

  function rowHtml(row: Row): string {
    let beneath = '';
    const cells = (texts.get(row) ?? []).map((text, index) => {
      const column = columns[index];
      if (isLong(text))
        beneath += across('long', `<b>${escapeHtml(column.name)}:</b> ${escapeHtml(text)}`);
      const html = isLong(text) ? '<i>See below</i>' : escapeHtml(text);
      return `<td${classOf(column)}>${column.id === 'category' ? dot(row.category?.color) : ''}${html}</td>`;
    });
    return `<tr>${cells.join('')}</tr>${beneath}`;
  }

  // A page never breaks inside a tbody, so a title stays with its first row and a subtotal with its last.
  function groupHtml({ title, color, rows: members }: Group): string[] {
    const bodies = members.map(rowHtml);
    const count = `<span class="count"> · ${countOf(members.length, 'row')}</span>`;
    if (title)
      bodies[0] = across('group', dot(color) + escapeHtml(title) + count, 'th') + bodies[0];
    if (title && meta.subtotals) bodies[bodies.length - 1] += sum('sum', 'Subtotal', members);
    return bodies;
  }

  // A report without costs, such as a shot list for a vendor, gives away no total.
  const isCosted = meta.subtotals || columns.some(({ id }) => id === 'lineTotal');
  const bodies = groups.flatMap(groupHtml);
  if (isCosted) bodies.push((bodies.pop() ?? '') + sum('sum grand', 'Grand total', rows));
  const { shares, letters } = columnShares(
    columns,
    [...texts.values()].map((cells) => cells.map((text) => (isLong(text) ? '' : text))),
  );
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>${escapeHtml(meta.productionTitle)}</title>
<style>${reportStyle(paper, letters)}</style></head>
<body>${header(report, rows.length)}<table>
<colgroup>${shares.map((share) => `<col style="width:${(100 * share).toFixed(2)}%">`).join('')}</colgroup>
<thead><tr>${columns.map(({ kind, name }) => `<th${kind ? ' class="figure"' : ''}>${escapeHtml(name)}</th>`).join('')}</tr></thead>
${bodies.map((body) => `<tbody>${body}</tbody>`).join('\n')}
</table></body></html>`;
}
