import { sql } from 'drizzle-orm';
import { addDays } from '../calendar.js';
import type { Queryable } from '../database/connection.js';
import { profileSchema } from '../sync/profile.js';
import { getGroup } from './queries.js';
import type { Ranking } from './schemas.js';

type MemberRow = Omit<Ranking['members'][number], 'nickname'> & { nicknameJson: string };

/** Counts by the logs' local dates, so a member who stops syncing drops to 0 the next week. */
export async function getRanking(
  database: Queryable,
  userId: string,
  groupId: string,
  weekStart: string,
): Promise<Ranking> {
  const group = await getGroup(database, userId, groupId);
  const catalogCardCount = sql`(SELECT greatest(count(*), 1) FROM active_cards)`;
  const { rows } = await database.execute<MemberRow>(sql`
    SELECT member.id AS "memberId",
      rank() OVER (ORDER BY weekly.count DESC)::integer AS rank,
      coalesce(nickname.value_json, 'null') AS "nicknameJson",
      weekly.count::integer AS "weeklyReviews",
      least(100, round(100.0 * users.mastered_card_count / ${catalogCardCount}, 1))::float8
        AS "masteredPct",
      member.user_id = ${userId} AS "isSelf"
    FROM group_members AS member
    JOIN users ON users.id = member.user_id
    LEFT JOIN records AS nickname
      ON (nickname.user_id, nickname.kind, nickname.key) = (member.user_id, 'profile', 'nickname')
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(review_count), 0) AS count FROM daily_review_counts
      WHERE user_id = member.user_id
        AND local_date BETWEEN ${weekStart} AND ${addDays(weekStart, 6)}
    ) AS weekly
    WHERE member.group_id = ${groupId}
    ORDER BY rank, member.join_sequence`);
  const members = rows.map(({ nicknameJson, ...member }) => ({
    ...member,
    nickname: profileSchema.shape.nickname.parse(JSON.parse(nicknameJson)) ?? '',
  }));
  const totalReviews = members.reduce((total, member) => total + member.weeklyReviews, 0);
  return { group, weekStart, totalReviews, members };
}
