import { createGroup } from './groups.js';
import { buildCardState, buildLogs, uploadCardStates, uploadLogs } from './syncData.js';
import { createPremiumUser, generateEmail, signIn } from './users.js';

/** The names of the tables, in any schema, with a row whose text matches `pattern`. */
export async function findTablesMatching(server, pattern) {
  const pool = server.database.$client;
  const { rows: tables } = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY tablename`);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS stored WHERE stored::text ~* $1`,
      [pattern],
    );
    if (rowCount > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

/** An email account with rows in every table that can hold a user's data. */
export async function createPopulatedAccount(server, email = generateEmail()) {
  const guest = await createPremiumUser(server, { nickname: 'Owl27', examDate: '2027-11-27' });
  const user = await signIn(server, email, guest);
  await uploadLogs(user, buildLogs(2));
  await uploadCardStates(user, [buildCardState('null-curriculum-flash-1')]);
  await user.api.post('/study-plan').send({ today: '2027-03-01' }).expect(200);
  return { ...user, group: await createGroup(user) };
}
