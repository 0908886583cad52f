import { migrateDatabase } from '../../src/database/migrations';
import { openTestConnection } from '../support/services';

const FIRST_MIGRATION = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('kept')"];
const SECOND_MIGRATION = ['ALTER TABLE items ADD COLUMN size INTEGER', 'UPDATE items SET size = 7'];
const BOTH_MIGRATIONS = [FIRST_MIGRATION, SECOND_MIGRATION];

let connection;

const listItems = () => connection.selectRows('SELECT * FROM items');

async function interruptSecondMigration() {
  connection.failStatements('UPDATE items');
  await expect(migrateDatabase(connection, BOTH_MIGRATIONS)).rejects.toThrow('disk I/O error');
  connection.failStatements(null);
}

beforeEach(async () => {
  connection = await openTestConnection();
  await migrateDatabase(connection, [FIRST_MIGRATION]);
});

describe('migrateDatabase', () => {
  it('applies only the pending migrations', async () => {
    await migrateDatabase(connection, BOTH_MIGRATIONS);

    expect(await listItems()).toEqual([{ name: 'kept', size: 7 }]);
  });

  it('rolls back an interrupted migration', async () => {
    await interruptSecondMigration();

    expect(await listItems()).toEqual([{ name: 'kept' }]);
  });

  it('completes an interrupted migration on the next launch', async () => {
    await interruptSecondMigration();

    await migrateDatabase(connection, BOTH_MIGRATIONS);

    expect(await listItems()).toEqual([{ name: 'kept', size: 7 }]);
  });

  it('refuses a database from a newer release', async () => {
    await expect(migrateDatabase(connection, [])).rejects.toThrow(
      'Schema version 1 is newer than the supported version 0',
    );
  });
});
