import type { TFunction } from 'i18next';
import type { LabeledValue } from '../../domain/barGeometry';
import type { Language, SubjectId } from '../../domain/catalog';
import { FORMATTERS } from '../../i18n/formatters';
import { describeTotals, type Metric } from '../../i18n/statisticsDescriptions';
import type { WeeklyReport } from './weeklyReport';

export interface ReportSubjectRow {
  subjectId: SubjectId;
  name: string;
  accuracy: number;
  accuracyLabel: string;
  answerCountLabel: string;
}

export interface ReportCardRow {
  id: string;
  prompt: string;
  answer: string;
  missCountLabel: string;
}

export interface ReportSection<Row> {
  title: string;
  rows: Row[];
}

/** A report in one language. The preview and the PDF both render it. */
export interface ReportContent {
  language: Language;
  baseName: string;
  title: string;
  dateRange: string;
  metrics: Metric[];
  days: ReportSection<LabeledValue>;
  subjects: ReportSection<ReportSubjectRow>;
  missedCards: ReportSection<ReportCardRow>;
  studyTime: string;
  footer: string;
}

export function buildReportContent(
  report: WeeklyReport,
  t: TFunction,
  language: Language,
): ReportContent {
  const formatters = FORMATTERS[language];
  const { period, buckets, nickname } = report;
  const { reviews, accuracy, studyTime } = describeTotals(t, formatters, report.totals);
  const studyDayCount = buckets.filter(bucket => bucket.answerCount > 0).length;
  return {
    language,
    baseName: `chalkdeck-report-${period.startDate}`,
    title: nickname ? t('report.namedHeading', { nickname }) : t('report.heading'),
    dateRange: formatters.formatDateRangeWithYear(period.startDate, period.endDate),
    metrics: [
      reviews,
      accuracy,
      { value: `${studyDayCount} / ${buckets.length}`, label: t('report.studyDays') },
    ],
    days: {
      title: t('report.reviewsPerDay'),
      rows: buckets.map(bucket => ({
        label: formatters.formatDate(bucket.date, 'weekday'),
        value: bucket.reviewCount,
      })),
    },
    subjects: {
      title: t('report.subjectAccuracy'),
      rows: report.subjects.map(subject => ({
        subjectId: subject.subjectId,
        name: t(`common.subjects.${subject.subjectId}`),
        accuracy: subject.accuracy,
        accuracyLabel: formatters.formatPercent(subject.accuracy),
        answerCountLabel: t('stats.answerCount', { count: subject.answerCount }),
      })),
    },
    missedCards: {
      title: t('report.missedCards'),
      rows: report.missedCards.map(({ missCount, ...card }) => ({
        ...card,
        missCountLabel: t('report.missCount', { count: missCount }),
      })),
    },
    studyTime: t('report.studyTime', { duration: studyTime.value }),
    footer: t('report.footer'),
  };
}
