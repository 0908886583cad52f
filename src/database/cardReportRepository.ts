import type { CardReport } from '../domain/cardReport';
import type { SqlStatement } from '../types/database';
import type { Database } from './database';
import { buildInserts } from './sql';

export function buildCardReportInsert({ cardId, ...report }: CardReport): SqlStatement[] {
  return buildInserts('card_reports', 'IGNORE', [{ ...report, card_id: cardId }]);
}

export function buildCardReportDeletion(reportId: string): SqlStatement[] {
  return [{ sql: 'DELETE FROM card_reports WHERE id = ?', parameters: [reportId] }];
}

export function listCardReports(database: Database): Promise<CardReport[]> {
  return database.selectRows(
    'SELECT id, card_id AS cardId, reason, comment, language FROM card_reports',
  );
}
