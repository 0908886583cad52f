import { getRecordValues } from '../database/recordRepository';
import { normalizeText } from '../domain/answerMatcher';
import { parsePastedRows, type PastedRow } from '../domain/cardImport/pasteParser';
import { SUBJECT_IDS, type SubjectId } from '../domain/catalog';
import { getDuplicateKey } from '../domain/ownCard';
import type { OwnCard } from '../domain/syncRecord';
import { en } from '../locales/en';
import { ko } from '../locales/ko';
import type { Services } from './services';

export interface ImportRequest {
  text: string;
  /** For rows that name no known subject. */
  subjectId: SubjectId;
}

export interface ImportRow extends PastedRow, OwnCard {
  status: 'new' | 'duplicate' | 'invalid';
}

const SUBJECT_IDS_BY_NAME = new Map(
  SUBJECT_IDS.flatMap(id =>
    [id, en.common.subjects[id], ko.common.subjects[id]].map(name => [normalizeText(name), id]),
  ),
);

/** Classifies each pasted row and stores nothing. Returns null when there are too many rows. */
export async function previewImport(
  { database }: Services,
  { text, subjectId }: ImportRequest,
): Promise<ImportRow[] | null> {
  const rows = parsePastedRows(text);
  if (rows === null) {
    return null;
  }
  const storedCards = await getRecordValues(database, 'ownCard');
  const knownKeys = new Set([...storedCards.values()].map(getDuplicateKey));

  function classifyRow(row: PastedRow): ImportRow['status'] {
    if (row.problem) {
      return 'invalid';
    }
    const key = getDuplicateKey(row);
    const status = knownKeys.has(key) ? 'duplicate' : 'new';
    knownKeys.add(key);
    return status;
  }

  return rows.map(row => ({
    ...row,
    subjectId: SUBJECT_IDS_BY_NAME.get(normalizeText(row.subjectName)) ?? subjectId,
    status: classifyRow(row),
  }));
}
