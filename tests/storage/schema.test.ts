import { openDatabaseAsync } from 'expo-sqlite';
import { insertEntries } from '@/entities/entry';
import { write } from '@/shared/db';
import { migrate } from '@/shared/db/migrate';
import { createRecords } from '@/shared/db/migrations/001-records';
import { given, query, storedEntries } from '../support/records';
import { aFocus, anEntry, aSpace, aTask } from '../support/sample-home';

const shed = aSpace('Shed');
const mug = anEntry('Mug', { spaceId: shed.id });

test.each([
  ['a second active focus', { focuses: [aFocus(shed)] }],
  ['a second task for an entry', { followThroughs: [aTask(mug)] }],
  ['a task without an entry', { followThroughs: [aTask(anEntry('Ghost'))] }],
  ['a value on Trash', { entries: [anEntry('Rag', { valueCents: 1 })] }],
  ['a fraction of a cent', { entries: [anEntry('Hat', { outcome: 'sell', valueCents: 1.5 })] }],
  ['an unknown outcome', { entries: [anEntry('Rag', { outcome: 'burn' })] }],
  ['a name of 81 characters', { entries: [anEntry('x'.repeat(81))] }],
  ['a second space of the same name', { spaces: [aSpace('SHED')] }],
])('the schema itself refuses %s', async (_, records) => {
  await given({
    spaces: [shed],
    focuses: [aFocus(shed)],
    entries: [mug],
    followThroughs: [aTask(mug)],
  });
  await expect(given(records)).rejects.toMatchObject({
    message: expect.stringMatching(/constraint|cannot store/),
  });
});

test('the schema itself refuses to delete a space in use', async () => {
  await given({ spaces: [shed], entries: [mug] });
  await expect(query('DELETE FROM spaces')).rejects.toMatchObject({
    message: expect.stringMatching(/FOREIGN KEY/),
  });
});

test('overlapping writes take turns, and a failed one takes nothing else with it', async () => {
  await given();
  const add = (name, fail) =>
    write(async (tx) => {
      await insertEntries(tx, [anEntry(name)]);
      if (fail) throw new Error('midway');
    });
  await Promise.allSettled([
    add('First'),
    add('Second', true),
    add(`Third'); DROP TABLE entries; --`),
  ]);
  expect((await storedEntries()).map(({ name }) => name)).toEqual([
    'First',
    `Third'); DROP TABLE entries; --`,
  ]);
});

test('a migration commits with its version, or not at all', async () => {
  const database = await openDatabaseAsync('other.db');
  const second = 'CREATE TABLE second (a)';
  await expect(
    migrate(database, [createRecords, second, 'CREATE TABLE third (a); NONSENSE']),
  ).rejects.toBeDefined();
  expect(
    await database.getFirstAsync(
      'SELECT user_version, schema_version FROM pragma_user_version, settings',
    ),
  ).toEqual({
    user_version: 2,
    schema_version: 2,
  });
  expect(
    await database.getAllAsync(`SELECT name FROM sqlite_schema WHERE name IN ('second', 'third')`),
  ).toEqual([{ name: 'second' }]);
  await database.closeAsync();
});
