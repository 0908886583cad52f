import { bigint, index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';

export const groups = pgTable('groups', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  inviteCode: text().notNull().unique('groups_invite_code_unique'),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export const groupMembers = pgTable(
  'group_members',
  {
    /** What other members see in place of the user id. */
    id: uuid().primaryKey().defaultRandom(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The member with the lowest value is the owner: the creator, then the earliest who remains. */
    joinSequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  table => [
    unique('group_members_unique').on(table.groupId, table.userId),
    index('group_members_user_index').on(table.userId),
  ],
);
