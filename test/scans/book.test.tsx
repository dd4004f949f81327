import { screen, waitFor } from '@testing-library/react-native';

import {
  getParagraph,
  getParagraphLabel,
  pressButton,
  pressButtons,
  relaunchApp,
  runCustomAction,
  typeText,
} from '../driver';
import { buildHeading, importPdf, renameScan, saveScan, TWO_LEVEL_PAGES } from './driver';
import { createPhone } from '../fakes/phone';
import { buildRecognizedPage } from '../fakes/scanning';

it('lists the second-level headings under the first-level one', async () => {
  await saveScan();

  expect(screen.getByRole('heading', { name: 'שער הזהירות' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^פרק/ })).toHaveLength(2);
});

it('names the doubtful words after their paragraph', async () => {
  await importPdf([buildRecognizedPage([{ text: 'יסוד החסירות', doubtfulWords: [{ start: 5, end: 12 }] }])]);

  expect(await screen.findByRole('button', { name: 'יסוד החסירות, Check: החסירות' })).toBeOnTheScreen();
});

it('reads the text as the user corrected it', async () => {
  await importPdf([buildRecognizedPage(['יסוד החסירות'])]);
  await pressButton('יסוד החסירות');
  await typeText('Text', 'יסוד החסידות');

  await pressButtons('Save', 'Save to My scans', 'Start reading');
  await screen.findByText(/^End of Sefer 1\./);

  expect(getParagraphLabel(1)).toBe('יסוד החסידות');
});

it('sections by a paragraph that the user has made a heading', async () => {
  await importPdf([buildRecognizedPage(['הקדמה', 'אמר המחבר'])]);

  await runCustomAction(await screen.findByRole('button', { name: 'הקדמה' }), 'Make it Heading 1');
  await screen.findByText('One heading level found');
  await pressButtons('Save to My scans', 'Start reading');

  expect(await screen.findByLabelText('End of Sefer, הקדמה. 1 paragraph.')).toBeOnTheScreen();
});

it('separates a Hebrew title from the count in the visible end marker, and not in its label', async () => {
  await saveScan();

  await pressButton('Start reading');

  expect(await screen.findByLabelText('End of Sefer, שער הזהירות, פרק א. 2 paragraphs.')).toHaveTextContent(
    'End of Sefer, שער הזהירות, פרק א\u200E. 2 paragraphs.',
  );
});

it('names the first-level heading once in the Reader’s header', async () => {
  await saveScan();

  await pressButton('Start reading');

  expect(await screen.findByRole('heading', { name: /^Sefer, שער/ })).toHaveProp(
    'aria-label',
    'Sefer, שער הזהירות, פרק א',
  );
});

it('lists a scan in My scans on a phone that has never been online', async () => {
  const phone = createPhone();
  phone.server.mode = 'offline';
  await importPdf(TWO_LEVEL_PAGES, phone);
  await typeText('Title', 'מסילת ישרים');
  await pressButton('Save to My scans');
  await screen.findByRole('button', { name: 'Start reading' });

  await relaunchApp(phone);
  await pressButton(/^My scans/);

  expect(await screen.findByRole('button', { name: 'מסילת ישרים' })).toBeOnTheScreen();
});

it('finds a scan by its title', async () => {
  await saveScan();

  await pressButtons('Back', /^Search/);
  await typeText('Book, daf or chapter', 'sefer');

  expect(await screen.findByRole('button', { name: /^Sefer, My scans/ })).toBeOnTheScreen();
});

it.each([
  ['שער הזהירות', /^Sefer, שער הזהירות, פרק א, My scans/],
  ['הזהירות', /^Sefer, שער הזהירות, פרק א, My scans/],
  ['פרק ב', /^Sefer, שער הזהירות, פרק ב, My scans/],
])('finds a section of a scan by the heading %s', async (query, expectedName) => {
  await saveScan();

  await pressButtons('Back', /^Search/);
  await typeText('Book, daf or chapter', query);

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('finds a word of a scan', async () => {
  await saveScan();

  await pressButtons('Menu', /^Search this book/);
  await typeText('Search this book', 'העבודה');

  expect(await screen.findByRole('button', { name: /פרק א:2, ושורש העבודה$/ })).toBeOnTheScreen();
});

it('exports a scan as braille', async () => {
  const phone = await saveScan([buildRecognizedPage(['שלום'])]);

  await pressButtons('Menu', /^Export/, /^Export and share/);

  await waitFor(() => expect(phone.sharedFiles[0]?.content).toContain('%LWM'));
});

it('keeps a bookmark on its paragraph when a heading above it changes', async () => {
  await saveScan();
  await pressButton('פרק ב');
  await screen.findByText(/^End of .*פרק ב/);
  await runCustomAction(getParagraph(1), 'Bookmark');
  await pressButtons('Back', /^Review and edit/, /^Next page/);

  await runCustomAction(await screen.findByRole('button', { name: 'Heading 2, פרק ב' }), 'Make it Paragraph');
  await screen.findByRole('button', { name: 'פרק ב' });
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /^פרק א:4 / })).toBeOnTheScreen();
});

it('shows the new title of a renamed scan in the reading position', async () => {
  await saveScan();
  await pressButton('Start reading');
  await screen.findByText(/^End of/);
  await pressButton('Back');

  await renameScan('Mussar');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Mussar, שער הזהירות, פרק א/ })).toBeOnTheScreen();
});

it('adds later pages to the book', async () => {
  const phone = await saveScan([buildRecognizedPage(['אחד'])]);
  phone.scanning.queuePdf([buildRecognizedPage(['שנים'])]);

  await pressButtons('Add pages', /^Import PDF/, 'Save to My scans', '2');

  expect(await screen.findByLabelText('שנים')).toBeOnTheScreen();
});

it('keeps a scan until its deletion is confirmed', async () => {
  const phone = await saveScan();

  await pressButtons('Menu', /^Delete/, 'Cancel');

  expect(phone.scanning.fileStore.files.size).toBe(1);
});

it('removes the files and the entry of a deleted scan', async () => {
  const phone = await saveScan();

  await pressButtons('Menu', /^Delete/, 'Delete');

  await waitFor(() => expect(phone.scanning.fileStore.files.size).toBe(0));
  await waitFor(() => expect(screen.queryByRole('button', { name: /^My scans/ })).toBeNull());
});

it('closes the Reader of a scan that is about to be edited', async () => {
  await saveScan();
  await pressButton('Start reading');
  await screen.findByText(/^End of/);

  await pressButtons('Table of contents', /^Review and edit/);
  await screen.findByRole('button', { name: 'Done' });

  expect(screen.queryByText(/^End of/, { includeHiddenElements: true })).toBeNull();
});

it('starts no section at a running head that was read as a heading', async () => {
  await saveScan(
    ['אחד', 'שנים', 'שלשה'].map((text) => buildRecognizedPage([buildHeading('הלכות שבת', 1.5), text])),
  );

  await pressButton('Start reading');

  expect(await screen.findByLabelText('End of Sefer, הלכות שבת. 3 paragraphs.')).toBeOnTheScreen();
});
