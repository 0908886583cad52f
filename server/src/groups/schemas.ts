import { z } from 'zod';
import { getWeekStart } from '../calendar.js';
import { countSchema, dateSchema, instantSchema, textSchema } from '../http/schemas.js';

const MAX_NAME_LENGTH = 20;

export const groupNameSchema = z
  .object({
    name: textSchema
      .normalize()
      .overwrite(name => name.replaceAll(/\s+/g, ' ').trim())
      .min(1)
      .refine(
        name => [...name].length <= MAX_NAME_LENGTH,
        `Expected at most ${MAX_NAME_LENGTH} characters`,
      )
      .meta({ maxLength: MAX_NAME_LENGTH }),
  })
  .meta({ id: 'GroupName' });

export const groupParamsSchema = z.object({ groupId: z.guid() });

/** Weeks that overlap would reveal each member's reviews on a single day. */
export const rankingQuerySchema = z.object({
  weekStart: dateSchema
    .pipe(z.string().refine(date => date === getWeekStart(date), 'Expected a Monday'))
    .describe("The Monday of the caller's week."),
});

export const groupSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    inviteCode: z.string(),
    memberCount: countSchema,
    isOwner: z.boolean().describe('Whether the caller owns the group.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Group' });

const rankedMemberSchema = z
  .object({
    memberId: z.uuid().describe('Specific to this group. Not the user id.'),
    rank: z.int().min(1).describe('Equal weeklyReviews share a rank: 1, 1, 3.'),
    nickname: z.string().describe('Empty if the member removed it after joining.'),
    weeklyReviews: countSchema,
    masteredPct: z
      .number()
      .describe('Of the active catalog cards, from 0 to 100, with one decimal.'),
    isSelf: z.boolean(),
  })
  .meta({ id: 'RankedMember' });

export const rankingSchema = z
  .object({
    group: groupSchema,
    weekStart: dateSchema,
    totalReviews: countSchema,
    members: z.array(rankedMemberSchema),
  })
  .meta({ id: 'GroupRanking' });

export type Group = z.infer<typeof groupSchema>;
export type Ranking = z.infer<typeof rankingSchema>;
