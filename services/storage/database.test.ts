import { createFakeStorage } from '@/test/fakes/storage';

import { openDatabase } from './database';
import { readSettings, writeSettings } from './settings';

it('keeps stored rows when the database is opened again', async () => {
  const { connection } = createFakeStorage();
  await writeSettings(await openDatabase(connection), { theme: 'dark' });

  const database = await openDatabase(connection);

  expect(await readSettings(database)).toEqual({ theme: 'dark' });
});

it('rolls a failed migration back', async () => {
  const { connection } = createFakeStorage();
  await connection.executeScript('CREATE TABLE settings (conflict TEXT)');

  await expect(openDatabase(connection)).rejects.toMatchObject({
    message: expect.stringContaining('already exists'),
  });

  expect(await connection.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'", [])).toEqual([
    ['settings'],
  ]);
});
