import { desc, eq } from 'drizzle-orm';
import type { CardItem } from '../catalog/items.js';
import { cards } from '../catalog/tables.js';
import type { RowRange } from '../catalog/workingCatalog.js';
import type { Queryable } from '../database/connection.js';
import type { CardReport } from './schemas.js';
import { cardReports } from './tables.js';

type InboxReport = typeof cardReports.$inferSelect & { card: CardItem | null };

export async function storeCardReport(
  database: Queryable,
  report: CardReport,
  now: Date,
): Promise<void> {
  const reportedOn = now.toISOString().slice(0, 10);
  await database
    .insert(cardReports)
    .values({ ...report, reportedOn })
    .onConflictDoNothing();
}

export async function countCardReports(database: Queryable, isResolved: boolean): Promise<number> {
  return database.$count(cardReports, eq(cardReports.isResolved, isResolved));
}

export async function listCardReports(
  database: Queryable,
  isResolved: boolean,
  range: RowRange,
): Promise<InboxReport[]> {
  const rows = await database
    .select({ report: cardReports, card: { theoryId: cards.theoryId, content: cards.content } })
    .from(cardReports)
    .leftJoin(cards, eq(cards.id, cardReports.cardId))
    .where(eq(cardReports.isResolved, isResolved))
    .orderBy(desc(cardReports.reportedOn), cardReports.cardId, cardReports.id)
    .limit(range.limit)
    .offset(range.offset);
  return rows.map(({ report, card }) => ({ ...report, card: card && { kind: 'card', ...card } }));
}

export async function setCardReportResolved(
  database: Queryable,
  reportId: string,
  isResolved: boolean,
): Promise<void> {
  await database.update(cardReports).set({ isResolved }).where(eq(cardReports.id, reportId));
}
