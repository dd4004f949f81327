import { Paths } from 'expo-file-system';

import { createExpoFileStore } from './expoFileStore';

jest.mock('expo-file-system', () => ({ Paths: {} }));

it('refuses an append that would leave less than 20 MiB free, before it touches the file', async () => {
  Paths.availableDiskSpace = 20 * 1024 * 1024;

  const append = createExpoFileStore('downloads').appendBytes('file', new Uint8Array(1));

  await expect(append).rejects.toMatchObject({ failure: 'diskFull' });
});
