import { z } from 'zod';
import { countSchema, dateSchema, instantSchema } from '../http/schemas.js';

const reasonSchema = z
  .enum([
    'weakest',
    'weak',
    'backlog',
    'highPriority',
    'mostlyUnseen',
    'newCards',
    'finalReview',
    'dueOnly',
  ])
  .meta({ id: 'StudyPlanReason' });

const targetSchema = z
  .object({
    subjectId: z.string(),
    targetCards: countSchema.describe('The sum of the four counts.'),
    dueCount: countSchema.describe('Cards whose current due date is this day.'),
    backlogCount: countSchema.describe('Cards that were due before this day.'),
    newCount: countSchema,
    followUpCount: countSchema.describe(
      "Estimated reviews that the plan's earlier days make due on this day. 0 on the first day.",
    ),
    reason: reasonSchema,
    wrongPercent: countSchema
      .nullable()
      .describe('Over 30 days. Null below 10 answers, and never for the reasons weakest and weak.'),
  })
  .meta({ id: 'StudyPlanTarget' });

const daySchema = z
  .object({
    date: dateSchema,
    isFinalReview: z.boolean(),
    targetCards: countSchema,
    targets: z.array(targetSchema).describe('Largest first. Omits subjects with no cards.'),
  })
  .meta({ id: 'StudyPlanDay' });

export const studyPlanSchema = z
  .object({
    generatedAt: instantSchema,
    trigger: z.enum(['onDemand', 'nightly']),
    startDate: dateSchema,
    examDate: dateSchema,
    finalReviewStartDate: dateSchema.describe('Equals examDate when under 5 days are left.'),
    isOnTrack: z.boolean(),
    totalCardCount: countSchema.describe('Catalog cards that are neither retired nor suspended.'),
    seenCardCount: countSchema,
    leftOutCardCount: countSchema.describe(
      'Unseen cards that do not fit before the final review. Can be 0 when isOnTrack is false.',
    ),
    allSeenDate: dateSchema
      .nullable()
      .describe('The day of the last new card. Null when cards are left out or none is unseen.'),
    days: z
      .array(daySchema)
      .describe(
        'Up to 28 days from startDate, ending before examDate. The first day includes the cards already studied on it.',
      ),
  })
  .meta({ id: 'StudyPlan' });

export type StudyPlan = z.infer<typeof studyPlanSchema>;
export type StudyPlanDay = z.infer<typeof daySchema>;
export type StudyPlanTarget = z.infer<typeof targetSchema>;
export type StudyPlanReason = z.infer<typeof reasonSchema>;
