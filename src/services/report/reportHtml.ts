import { escape } from 'es-toolkit/string';
import artwork from '../../assets/artwork.json';
import { AXIS_LABEL_HEIGHT, layOutLabeledBars, type LabeledValue } from '../../domain/barGeometry';
import { LIGHT_COLORS as COLORS, LIGHT_SUBJECT_COLORS } from '../../theme/colors';
import type {
  ReportCardRow,
  ReportContent,
  ReportSection,
  ReportSubjectRow,
} from './reportContent';

const CHART_WIDTH = 600;
const CHART_HEIGHT = 120;

// The print engine cannot load the app's fonts, so the list names each system's Korean font.
const STYLE_SHEET = `
  @page { size: A4; margin: 0; }
  body { margin: 0; padding: 36px 48px 0; color: ${COLORS.textPrimary};
    font: 13px/18px -apple-system, 'Apple SD Gothic Neo', Roboto, 'Noto Sans CJK KR', sans-serif;
    word-break: keep-all; overflow-wrap: break-word; }
  header, footer, .metrics, .row { display: flex; align-items: center; }
  header { padding-bottom: 14px; border-bottom: 3px solid ${COLORS.accent}; }
  h1 { margin: 0 12px; font-size: 24px; line-height: 30px; }
  h2 { margin: 20px 0 8px; font-size: 15px; page-break-after: avoid; }
  svg { display: block; }
  footer { margin-top: 14px; padding-top: 10px; border-top: 1px solid ${COLORS.border}; }
  .fill { flex: 1; min-width: 0; }
  .muted { color: ${COLORS.textMuted}; }
  .logo { width: 40px; }
  .metrics { margin-top: 20px; text-align: center; }
  .metrics b { display: block; font-size: 28px; line-height: 36px; }
  .metrics .fill + .fill { border-left: 1px solid ${COLORS.border}; }
  .row { padding: 3px 0; page-break-inside: avoid; }
  .subject { width: 140px; }
  .percent { width: 52px; text-align: right; }
  .count { width: 100px; text-align: right; }
  .card + .card { border-top: 1px solid ${COLORS.border}; }
  .card .count { color: ${COLORS.danger}; }
  .card p { margin: 0; font-size: 12px; line-height: 16px; overflow: hidden;
    display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }`;

// Graphs are inline SVG, because print engines omit CSS backgrounds.
function renderDayChart(days: LabeledValue[]): string {
  const bars = layOutLabeledBars(days, CHART_WIDTH, CHART_HEIGHT).map(
    ({ path, centerX, value, valueY, label, labelY }) => `
      <path d="${path}"/>
      <text x="${centerX}" y="${valueY}" font-weight="700">${value}</text>
      <text x="${centerX}" y="${labelY}" fill="${COLORS.textMuted}">${escape(label)}</text>`,
  );
  return `
    <svg class="chart" viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}" width="100%" font-size="11"
      text-anchor="middle" fill="${COLORS.chartPrimary}">
      <rect y="${CHART_HEIGHT - AXIS_LABEL_HEIGHT}" width="100%" height="1" fill="${COLORS.border}"/>
      ${bars.join('')}
    </svg>`;
}

function renderSubjectRow(row: ReportSubjectRow): string {
  const { foreground, background } = LIGHT_SUBJECT_COLORS[row.subjectId];
  return `
    <div class="row">
      <span class="subject">${escape(row.name)}</span>
      <svg class="fill" height="8">
        <rect width="100%" height="8" rx="4" fill="${background}"/>
        <rect width="${row.accuracy * 100}%" height="8" rx="4" fill="${foreground}"/>
      </svg>
      <b class="percent">${escape(row.accuracyLabel)}</b>
      <span class="count muted">${escape(row.answerCountLabel)}</span>
    </div>`;
}

function renderCardRow(row: ReportCardRow): string {
  return `
    <div class="row card">
      <div class="fill"><p>${escape(row.prompt)}</p><p class="muted">${escape(row.answer)}</p></div>
      <b class="count">${escape(row.missCountLabel)}</b>
    </div>`;
}

function renderSection<Row>(section: ReportSection<Row>, renderRow: (row: Row) => string): string {
  return section.rows.length === 0
    ? ''
    : `<h2>${escape(section.title)}</h2>${section.rows.map(renderRow).join('')}`;
}

/** Returns a self-contained A4 document, so printing it needs no network. */
export function renderReportHtml(content: ReportContent): string {
  const metrics = content.metrics.map(
    ({ value, label }) =>
      `<div class="fill"><b>${escape(value)}</b><span class="muted">${escape(label)}</span></div>`,
  );
  return `<!DOCTYPE html>
    <html lang="${content.language}">
      <head>
        <meta charset="utf-8">
        <title>${escape(content.title)}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>
        <header>
          <div class="logo">${artwork.logo.light}</div>
          <h1 class="fill">${escape(content.title)}</h1>
          <span class="muted">${escape(content.dateRange)}</span>
        </header>
        <div class="metrics">${metrics.join('')}</div>
        <h2>${escape(content.days.title)}</h2>
        ${renderDayChart(content.days.rows)}
        ${renderSection(content.subjects, renderSubjectRow)}
        ${renderSection(content.missedCards, renderCardRow)}
        <footer class="muted">
          <span class="fill">${escape(content.footer)}</span>
          <span>${escape(content.studyTime)}</span>
        </footer>
      </body>
    </html>`;
}
