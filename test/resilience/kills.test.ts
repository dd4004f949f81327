import { sample, shuffledSubarray } from 'fast-check';

import { createBookmark } from '@/domain/reader/bookmark';
import { readBookmarks, writeBookmark } from '@/services/storage/bookmarks';

import {
  countLeftovers,
  createBackupBytes,
  createDeviceWithData,
  createFrozenPhone,
  dumpUserData,
  finishBackgroundWork,
  importScan,
  launchDevice,
  NOW,
  POSITION,
  restoreBackupBytes,
  SAMPLE_WRITES,
  saveScan,
  SCAN_ID,
} from './device';
import { KillableProcess } from './KillableProcess';

const SEED = 20270111;
/** For each scenario. `KILL_COUNT=Infinity` tries every point. */
const KILL_COUNT = Number(process.env.KILL_COUNT ?? 12);
const FRACTIONS = [0, 0.6, 1];

/** Runs `runTask` on a launch that dies at `killPoint`, and returns the next launch. */
async function runUntilKilled({ prepareDevice, runTask }, killPoint) {
  const phone = createFrozenPhone();
  const completedSteps = [];
  if (prepareDevice) {
    const firstProcess = new KillableProcess(phone);
    await prepareDevice(await launchDevice(phone, firstProcess.services));
    await finishBackgroundWork();
    await firstProcess.terminate();
  }
  const initialData = prepareDevice && (await dumpUserData(phone));
  const killedProcess = new KillableProcess(phone, killPoint);
  const task = launchDevice(phone, killedProcess.services).then((device) => runTask(device, completedSteps));
  await Promise.race([task.then(finishBackgroundWork), finishBackgroundWork()]);
  await killedProcess.terminate();
  const device = await launchDevice(phone);
  await finishBackgroundWork();
  return { device, phone, completedSteps, initialData, callCount: killedProcess.callCount };
}

/** Kills `scenario` during random I/O calls, and passes each outcome and the uninterrupted one to `checkOutcome`. */
async function checkRandomKills(scenario, checkOutcome) {
  const reference = await runUntilKilled(scenario);
  reference.device.dispose();
  const allPoints = Array.from({ length: reference.callCount }).flatMap((_, callIndex) =>
    FRACTIONS.map((fraction) => ({ callIndex, fraction })),
  );
  const pointCount = Math.min(KILL_COUNT, allPoints.length);
  const pointLists = shuffledSubarray(allPoints, { minLength: pointCount, maxLength: pointCount });
  const [killPoints] = await sample(pointLists, { seed: SEED, numRuns: 1 });
  for (const killPoint of killPoints) {
    const outcome = await runUntilKilled(scenario, killPoint);
    await checkOutcome(outcome, reference).catch((cause) => {
      throw new Error(`check failed after a kill at ${JSON.stringify(killPoint)}`, { cause });
    });
    outcome.device.dispose();
  }
}

const readSchema = ({ storage }) =>
  storage.connection.queryRows('SELECT sql FROM sqlite_master ORDER BY name', []);

async function readScanTexts({ scans }) {
  const contents = await scans.books.readContents(SCAN_ID);
  const sections = await Promise.all(contents.sections.map(({ id }) => scans.books.readSection(id)));
  return sections.flatMap(({ paragraphs }) => paragraphs.map(({ textHe }) => textHe));
}

it('completes the migrations after a kill during the first launch', async () => {
  await checkRandomKills({ runTask: () => {} }, async ({ phone }, reference) => {
    expect(await readSchema(phone)).toEqual(await readSchema(reference.phone));
  });
});

it('finds every completed save after a kill', async () => {
  async function runTask({ database }, completedSteps) {
    for (const [tableName, writeRow] of Object.entries(SAMPLE_WRITES)) {
      await writeRow(database);
      completedSteps.push(tableName);
    }
  }

  await checkRandomKills({ prepareDevice: () => {}, runTask }, async ({ phone, completedSteps }) => {
    const savedData = await dumpUserData(phone);
    expect(completedSteps.filter((tableName) => savedData[tableName].length !== 1)).toEqual([]);
  });
});

it('finishes a queued download after a kill', async () => {
  async function runTask({ downloads }, completedSteps) {
    await downloads.queueBooks(['genesis']);
    completedSteps.push('genesis');
  }

  await checkRandomKills(
    { prepareDevice: () => {}, runTask },
    async ({ device, completedSteps }, reference) => {
      for (const bookId of completedSteps) {
        expect(device.downloads.downloads.getValue()[bookId].state).toBe('complete');
        expect(await device.downloads.readSection('genesis.1', [])).toEqual(
          await reference.device.downloads.readSection('genesis.1', []),
        );
      }
    },
  );
});

it('recognises every imported page once after a kill, and leaves no file behind', async () => {
  async function runTask(device, completedSteps) {
    await importScan(device, ['ראשון', 'שני', 'שלישי']);
    completedSteps.push(SCAN_ID);
  }

  await checkRandomKills({ prepareDevice: () => {}, runTask }, async ({ device, phone, completedSteps }) => {
    for (const scanId of completedSteps) {
      await device.scans.editor.prepareReview(scanId);
      await device.scans.editor.saveScan(scanId, 'Sefer');
      expect(await readScanTexts(device)).toEqual(['ראשון', 'שני', 'שלישי']);
    }
    expect(await countLeftovers(phone)).toBe(0);
  });
});

it('keeps the label of every bookmark after a kill during an edit that moves them', async () => {
  async function prepareDevice(device) {
    await saveScan(device, ['ראשון\nשני\nשלישי']);
    const [{ id: sectionId }] = (await device.scans.books.readContents(SCAN_ID)).sections;
    for (const paragraphIndex of [1, 2]) {
      const bookmark = createBookmark({ ...POSITION, bookId: SCAN_ID, sectionId, paragraphIndex }, NOW);
      await writeBookmark(device.database, { ...bookmark, label: `label ${paragraphIndex}` });
    }
  }
  const runTask = ({ scans }) =>
    scans.editor.editBlock(SCAN_ID, 1, 0, { kind: 'paragraph', text: 'ראשון\nנוסף' });

  await checkRandomKills({ prepareDevice, runTask }, async ({ device }) => {
    const labels = (await readBookmarks(device.database)).map(({ label }) => label);
    expect([...new Set(labels)].sort()).toEqual(['label 1', 'label 2']);
  });
});

it('has either all the old data or all the restored data after a kill, and nothing else', async () => {
  const source = await createDeviceWithData();
  const backupBytes = await createBackupBytes(source);
  const restoredData = await dumpUserData(source.phone);
  source.dispose();
  const scenario = {
    prepareDevice: (device) => saveScan(device, ['ישן'], SCAN_ID.replace('6f', '00')),
    runTask: (device) => restoreBackupBytes(device, backupBytes),
  };

  await checkRandomKills(scenario, async ({ phone, initialData }) => {
    expect([initialData, restoredData]).toContainEqual(await dumpUserData(phone));
    expect(await countLeftovers(phone)).toBe(0);
  });
});

it('keeps the data and leaves no file behind after a kill during a backup', async () => {
  const scenario = {
    prepareDevice: (device) => saveScan(device, ['ישן']),
    runTask: (device) => createBackupBytes(device),
  };

  await checkRandomKills(scenario, async ({ phone, initialData }) => {
    expect(await dumpUserData(phone)).toEqual(initialData);
    expect(await countLeftovers(phone)).toBe(0);
  });
});
