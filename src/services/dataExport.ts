import { sortBy } from 'es-toolkit/array';
import {
  getCardLabelsById,
  getExportCounts,
  listLogPage,
  type ExportCounts,
} from '../database/exportRepository';
import { getRecordValues } from '../database/recordRepository';
import type { Language } from '../domain/catalog';
import { formatCsvRow, joinCsvRows } from '../domain/csv';
import { sortEffectiveLogs, type ReviewLog } from '../domain/reviewLog';
import { GRADE_NAMES } from '../domain/scheduler';
import { en } from '../locales/en';
import { ko } from '../locales/ko';
import { getToday } from './localTime';
import type { Services } from './services';

export type ExportKind = keyof ExportCounts;

interface ExportTable {
  columns: (keyof typeof en.ownCards.export.columns)[];
  csvRows: string[];
}

const LOCALES = { en, ko };
const CARD_COLUMNS = ['subject', 'front', 'back'] as const;

/** Returns a function that gives a card's CARD_COLUMNS. A card that is not stored shows its id. */
async function loadCardFormatter(
  { database }: Services,
  language: Language,
): Promise<(cardId: string) => string[]> {
  const labelsById = await getCardLabelsById(database, language);
  const { subjects } = LOCALES[language].common;
  return cardId => {
    const label = labelsById.get(cardId);
    return label ? [subjects[label.subjectId], label.prompt, label.answer] : ['', cardId, ''];
  };
}

async function buildCardTable(services: Services, language: Language): Promise<ExportTable> {
  const formatCard = await loadCardFormatter(services, language);
  const ownCards = await getRecordValues(services.database, 'ownCard');
  return {
    columns: [...CARD_COLUMNS],
    csvRows: [...ownCards.keys()].sort().map(cardId => formatCsvRow(formatCard(cardId))),
  };
}

async function buildNoteTable(services: Services, language: Language): Promise<ExportTable> {
  const formatCard = await loadCardFormatter(services, language);
  const notes = await getRecordValues(services.database, 'note');
  return {
    columns: [...CARD_COLUMNS, 'note'],
    csvRows: sortBy([...notes], [([cardId]) => cardId]).map(([cardId, note]) =>
      formatCsvRow([...formatCard(cardId), note]),
    ),
  };
}

async function buildHistoryTable(services: Services, language: Language): Promise<ExportTable> {
  const formatCard = await loadCardFormatter(services, language);
  const { grades } = LOCALES[language].common;
  const { modes, results } = LOCALES[language].ownCards.export;
  const formatLog = (log: ReviewLog): string => {
    const [subject, front] = formatCard(log.cardId);
    const challengeResult = log.correct ? results.correct : results.wrong;
    return formatCsvRow([
      log.localDate,
      log.localHour,
      subject,
      front,
      modes[log.mode],
      log.mode === 'challenge' ? challengeResult : grades[GRADE_NAMES[log.grade]],
      log.hintsUsed,
      log.msTaken / 1000,
      log.at,
      log.cardId,
    ]);
  };

  // Each page is formatted before the next is read, so the JS thread is free between pages.
  const csvPages: string[][] = [];
  let logs = await listLogPage(services.database, null);
  while (logs.length > 0) {
    csvPages.push(sortEffectiveLogs(logs).map(formatLog));
    logs = await listLogPage(services.database, logs[logs.length - 1].localDate);
  }
  return {
    columns: [
      'date',
      'hour',
      'subject',
      'front',
      'mode',
      'result',
      'hints',
      'seconds',
      'instant',
      'cardId',
    ],
    csvRows: csvPages.flat(),
  };
}

const TABLE_BUILDERS = { cards: buildCardTable, notes: buildNoteTable, history: buildHistoryTable };

export function countExportRows({ database }: Services): Promise<ExportCounts> {
  return getExportCounts(database);
}

/** Opens the share sheet with one CSV file, whose headings and labels are in `language`. */
export async function shareExport(
  services: Services,
  { kind, language }: { kind: ExportKind; language: Language },
): Promise<void> {
  const { columns, csvRows } = await TABLE_BUILDERS[kind](services, language);
  const headings = columns.map(column => LOCALES[language].ownCards.export.columns[column]);
  await services.shareGateway.shareCsv(
    `chalkdeck-${kind}-${getToday(services.clock)}`,
    joinCsvRows([formatCsvRow(headings), ...csvRows]),
  );
}
