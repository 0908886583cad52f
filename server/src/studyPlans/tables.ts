import { date, json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';
import type { StudyPlan } from './schemas.js';

export const studyPlans = pgTable('study_plans', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  startDate: date().notNull(),
  plan: json().$type<StudyPlan>().notNull(),
});
