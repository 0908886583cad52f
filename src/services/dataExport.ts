import { sortBy } from 'es-toolkit/array';
import {
  getCardLabelsById,
  getExportCounts,
  listAllLogs,
  type ExportCounts,
} from '../database/exportRepository';
import { getRecordValues } from '../database/recordRepository';
import type { Language } from '../domain/catalog';
import { formatCsv, type CsvCell } from '../domain/csv';
import { sortEffectiveLogs } from '../domain/reviewLog';
import { GRADE_NAMES } from '../domain/scheduler';
import { en } from '../locales/en';
import { ko } from '../locales/ko';
import { getToday } from './localTime';
import type { Services } from './services';

export type ExportKind = keyof ExportCounts;

interface ExportTable {
  columns: (keyof typeof en.ownCards.export.columns)[];
  rows: CsvCell[][];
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
  return { columns: [...CARD_COLUMNS], rows: [...ownCards.keys()].sort().map(formatCard) };
}

async function buildNoteTable(services: Services, language: Language): Promise<ExportTable> {
  const formatCard = await loadCardFormatter(services, language);
  const notes = await getRecordValues(services.database, 'note');
  return {
    columns: [...CARD_COLUMNS, 'note'],
    rows: sortBy([...notes], [([cardId]) => cardId]).map(([cardId, note]) => [
      ...formatCard(cardId),
      note,
    ]),
  };
}

async function buildHistoryTable(services: Services, language: Language): Promise<ExportTable> {
  const formatCard = await loadCardFormatter(services, language);
  const { grades } = LOCALES[language].common;
  const { modes, results } = LOCALES[language].ownCards.export;
  const rows = sortEffectiveLogs(await listAllLogs(services.database)).map(log => {
    const [subject, front] = formatCard(log.cardId);
    const challengeResult = log.correct ? results.correct : results.wrong;
    return [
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
    ];
  });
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
    rows,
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
  const { columns, rows } = await TABLE_BUILDERS[kind](services, language);
  const headings = columns.map(column => LOCALES[language].ownCards.export.columns[column]);
  await services.shareGateway.shareCsv(
    `chalkdeck-${kind}-${getToday(services.clock)}`,
    formatCsv([headings, ...rows]),
  );
}
