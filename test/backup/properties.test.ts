import * as fc from 'fast-check';

import { BackupError } from '@/domain/backup/errors';
import { createBookmark } from '@/domain/reader/bookmark';
import { writeBookmark } from '@/services/storage/bookmarks';
import { writeSettings } from '@/services/storage/settings';

import { editRecords, listArchiveRecords } from './archives';
import {
  countLeftovers,
  createBackupBytes,
  createDeviceWithData,
  dumpUserData,
  launchDevice,
  NOW,
  POSITION,
  relaunchDevice,
  restoreBackupBytes,
  SCAN_ID,
} from '../resilience/device';

const SEED = 20270111;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 30);

function ignoreBackupError(error) {
  if (!(error instanceof BackupError)) throw error;
}

it('restores any text and any number of rows exactly', async () => {
  const anyText = fc.string({ unit: 'binary' }).filter((text) => !text.includes('\0'));
  const property = fc.property(fc.array(anyText, { maxLength: 60, size: 'max' }), async (texts) => {
    const source = await launchDevice();
    await writeSettings(source.database, { recentSearches: texts });
    for (const [paragraphIndex, label] of texts.entries())
      await writeBookmark(source.database, {
        ...createBookmark({ ...POSITION, paragraphIndex }, NOW),
        label,
      });
    const target = await launchDevice();

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(await dumpUserData(target.phone)).toEqual(await dumpUserData(source.phone));
  });

  await fc.assert(property, { seed: SEED, numRuns: 5 });
});

it('either refuses a file with changed or missing bytes, or restores the original data', async () => {
  const device = await createDeviceWithData();
  const bytes = await createBackupBytes(device);
  const expectedData = await dumpUserData(device.phone);
  // Half of the offsets fall in the central directory, at the end.
  const offsets = fc.oneof(
    fc.noBias(fc.nat(bytes.length - 1)),
    fc.noBias(fc.integer({ min: bytes.length - 260, max: bytes.length - 1 })),
  );
  const property = fc.property(offsets, fc.uint8Array({ maxLength: 2 }), async (offset, replacement) => {
    const damaged = Buffer.concat([bytes.subarray(0, offset), replacement, bytes.subarray(offset + 1)]);

    await restoreBackupBytes(device, damaged).catch(ignoreBackupError);

    expect(await dumpUserData(device.phone)).toEqual(expectedData);
    expect(await countLeftovers(device.phone)).toBe(0);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});

it('launches and backs up again after accepting a record with any value in a field', async () => {
  let device = await createDeviceWithData();
  const bytes = await createBackupBytes(device);
  const fields = listArchiveRecords(bytes).flatMap(({ row }, recordIndex) =>
    Object.keys(row).map((fieldName) => ({ recordIndex, fieldName })),
  );
  const values = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(0, 1, -1, 2 ** 31, '', null, [], true),
  );
  const property = fc.property(fc.noBias(fc.constantFrom(...fields)), values, async (field, value) => {
    const edited = editRecords(bytes, (records) => {
      records[field.recordIndex].row[field.fieldName] = value;
      return records;
    });

    await restoreBackupBytes(device, edited).catch(ignoreBackupError);

    device = await relaunchDevice(device);
    await device.scans.books.readContents(SCAN_ID);
    await expect(createBackupBytes(device)).resolves.toBeDefined();
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
