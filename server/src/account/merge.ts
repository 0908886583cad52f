import { eq, sql } from 'drizzle-orm';
import { sessions, users } from '../auth/tables.js';
import { lockUser } from '../auth/users.js';
import type { Queryable } from '../database/connection.js';
import { transferEntitlement } from '../entitlements/entitlements.js';
import { transferMemberships } from '../groups/memberships.js';
import { updateMasteredCardCount } from '../sync/cardStates.js';
import { getLogPage, storeLogs } from '../sync/logs.js';
import type { Page, PageRequest } from '../sync/pagination.js';
import { resolveGuestConflict } from '../sync/recordConflicts.js';
import { getRecordPage, storeRecords } from '../sync/records.js';

const COPY_PAGE_SIZE = 2000;

async function copyPages<Item>(
  getPage: (request: PageRequest) => Promise<Page<Item>>,
  storeItems: (items: Item[]) => Promise<void>,
): Promise<void> {
  let page: Page<Item> | undefined;
  do {
    page = await getPage({ afterSequence: page?.lastSequence ?? 0, limit: COPY_PAGE_SIZE });
    await storeItems(page.items);
  } while (page.hasMore);
}

/** The account's own rows win. Both are derived data, which the next sync and night recompute. */
async function copyReadModels(
  transaction: Queryable,
  guestId: string,
  accountId: string,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO card_states (user_id, card_id, ef, reps, interval_days, due_at, lapses, is_weak)
    SELECT ${accountId}, card_id, ef, reps, interval_days, due_at, lapses, is_weak
    FROM card_states WHERE user_id = ${guestId}
    ON CONFLICT DO NOTHING`);
  await updateMasteredCardCount(transaction, accountId);
  await transaction.execute(sql`
    INSERT INTO study_plans (user_id, start_date, plan)
    SELECT ${accountId}, start_date, plan FROM study_plans WHERE user_id = ${guestId}
    ON CONFLICT DO NOTHING`);
}

/** Moves the guest's data to the account and deletes the guest, whose row the caller has locked. */
export async function mergeGuestIntoAccount(
  transaction: Queryable,
  guestId: string,
  accountId: string,
  now: Date,
): Promise<void> {
  await lockUser(transaction, accountId);
  await copyPages(
    request => getLogPage(transaction, guestId, request),
    logs => storeLogs(transaction, accountId, logs),
  );
  await copyPages(
    request => getRecordPage(transaction, guestId, request),
    records => storeRecords(transaction, accountId, records, resolveGuestConflict),
  );
  await copyReadModels(transaction, guestId, accountId);
  await transferEntitlement(transaction, guestId, accountId, now);
  await transferMemberships(transaction, guestId, accountId);
  // Left in place, the guest's token would answer `account_deleted` and clear the device.
  await transaction.delete(sessions).where(eq(sessions.userId, guestId));
  await transaction.delete(users).where(eq(users.id, guestId));
}
