import { createHash } from 'node:crypto';

import { buildQuotedVerse } from '../builders';
import { createDevice, createDeviceAtFortyPercent, createDeviceWithGenesis } from './device';
import { createLibrary } from '../fakes/library';

const ALL_COMMENTATOR_IDS = ['rashi', 'onkelos', 'ramban'];

async function readBackFirstParagraph(overrides) {
  const library = createLibrary();
  Object.assign(library.sections['genesis.1'].paragraphs[0], overrides);
  const device = await createDevice(library);
  await device.queueBooks();
  const { section } = await device.manager.readSection('genesis.1', []);
  return section.paragraphs[0];
}

it('opens all layers of a downloaded book while every request hangs', async () => {
  const library = createLibrary();
  library.sections['genesis.1'].quotedVerses = [buildQuotedVerse()];
  const device = await createDevice(library);
  device.manager.setCommentatorIds(ALL_COMMENTATOR_IDS);
  await device.queueBooks();
  device.server.mode = 'unresponsive';
  await device.relaunch();

  const downloaded = await device.manager.readSection('genesis.1', ALL_COMMENTATOR_IDS);

  expect(downloaded).toEqual({ section: library.sections['genesis.1'], missingCommentatorIds: [] });
});

it('reads the table of contents', async () => {
  const device = await createDeviceWithGenesis();

  expect(await device.manager.readContents('genesis')).toEqual(device.server.library.contents.genesis);
});

it('names the commentators that apply to the book but are not installed', async () => {
  const device = await createDeviceWithGenesis();

  const downloaded = await device.manager.readSection('genesis.1', ['rashi', 'ramban', 'tosafot']);

  expect(downloaded.missingCommentatorIds).toEqual(['ramban']);
});

it('leaves out a commentary with no comment on the section', async () => {
  const device = await createDeviceWithGenesis();

  const downloaded = await device.manager.readSection('genesis.2', ['rashi']);

  expect(downloaded).toMatchObject({ section: { commentaries: [] }, missingCommentatorIds: [] });
});

it.each(['psalms.1', 'genesis.99'])('has no section %s', async (sectionId) => {
  const device = await createDeviceWithGenesis();

  expect(await device.manager.readSection(sectionId, [])).toBeUndefined();
});

it('has no contents for a book that is still downloading', async () => {
  const device = await createDeviceAtFortyPercent();

  expect(await device.manager.readContents('genesis')).toBeUndefined();
});

it('restores overlapping spans', async () => {
  const spansEn = [
    { start: 2, end: 10, style: 'bold' },
    { start: 4, end: 7, style: 'italic' },
  ];

  expect((await readBackFirstParagraph({ spansEn })).spansEn).toEqual(spansEn);
});

it('restores Hebrew text that is decoded in many slices', async () => {
  const bytes = createHash('shake256', { outputLength: 100_000 }).update('seed').digest();
  const textHe = Array.from(bytes, (byte) => String.fromCharCode(0x5d0 + (byte % 27))).join('');

  expect((await readBackFirstParagraph({ textHe })).textHe).toBe(textHe);
});

it('reads a slow block while no timer runs, as on a locked Android phone', async () => {
  const device = await createDeviceWithGenesis();
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 20));

  expect(await device.readFirstParagraph()).toBe('first edition');
});
