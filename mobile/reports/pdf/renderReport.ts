import Mustache from 'mustache';

import { getCurrentFormatter } from '@/locales/descriptions/quantities';
import { i18n } from '@/locales/i18n';

import { REPORT_PARTIALS, REPORT_TEMPLATE } from './template';
import type { Cell, Report, ReportSection, ReportTable } from './types';

/** A section whose tables have at most this many rows stays on one page. */
const MAX_UNBROKEN_ROW_COUNT = 10;

function createTableView({ textColumnCount = 1, header, rows, totals = [] }: ReportTable): object {
  const createRowView = (cells: Cell[]): object => ({
    cells: cells.map((cell, index) => ({
      ...(typeof cell === 'string' ? { text: cell } : cell),
      alignment: index < textColumnCount ? 'text' : 'figure',
    })),
  });
  return {
    header: header && createRowView(header),
    rows: rows.map(createRowView),
    totals: totals.map(createRowView),
  };
}

function createSectionView({ tables = [], notes = [], ...section }: ReportSection): object {
  const isSplit = tables.length > 1;
  return {
    ...section,
    tables: tables.map(createTableView),
    notes: notes.filter(Boolean),
    isSplit,
    isShort: isSplit || tables.some(({ rows }) => rows.length <= MAX_UNBROKEN_ROW_COUNT),
  };
}

/** Returns a self-contained HTML document in the current language. */
export function renderReport(report: Report, now: Date): string {
  const view = {
    ...report,
    summary: { ...report.summary, captions: report.summary.captions.filter(Boolean) },
    notices: report.notices.filter(Boolean),
    sections: report.sections.flatMap((section) => (section ? createSectionView(section) : [])),
    language: i18n.language,
    date: getCurrentFormatter().formatDate(now.toISOString()),
    methodTitle: i18n.t('report:method.title'),
    creditsTitle: i18n.t('report:credits.title'),
    licence: i18n.t('report:credits.licence'),
    disclaimer: i18n.t('disclaimer'),
  };
  return Mustache.render(REPORT_TEMPLATE, view, REPORT_PARTIALS);
}
