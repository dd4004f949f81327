import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, openBook, pressButton } from '../driver';
import { createPhone } from '../fakes/phone';

it('opens Psalms 23 from tile 23', async () => {
  await launchApp();
  await openBook('Tanakh', 'Psalms');

  await pressButton('23');

  expect(await screen.findByText('End of Psalms 23. 14 paragraphs.')).toBeOnTheScreen();
});

it('shows the tiles of a long book when their range is expanded', async () => {
  await launchApp();
  await openBook('Halakhah', 'Orach Chayim');

  await pressButton('651 – 697, collapsed');

  expect(screen.getAllByRole('button', { name: /^\d+$/ })).toHaveLength(47);
});

it('opens the section typed in the number field', async () => {
  await launchApp();
  await openBook('Halakhah', 'Orach Chayim');

  await fireEvent.changeText(await screen.findByLabelText('Go to chapter'), '242');
  await pressButton('Go');

  expect(await screen.findByText('End of Orach Chayim 242. 14 paragraphs.')).toBeOnTheScreen();
});

it('names the range when the typed number is outside it', async () => {
  await launchApp();
  await openBook('Halakhah', 'Orach Chayim');

  await fireEvent.changeText(await screen.findByLabelText('Go to chapter'), '698');
  await pressButton('Go');

  expect(screen.getByLabelText('This book has no “698”. Enter a number from 1 to 697.')).toBeOnTheScreen();
});

it('starts each row of a series with the words that distinguish it', async () => {
  const phone = createPhone();
  const [genesis, psalms] = phone.server.library.catalog.books;
  genesis.titleEn = 'Aramaic Targum to Genesis';
  psalms.titleEn = 'Aramaic Targum to Psalms';
  await launchApp(phone);

  await pressButton(/^Tanakh/);

  expect(screen.getByRole('button', { name: 'Psalms, Aramaic Targum to Psalms' })).toBeOnTheScreen();
});

it('shows the offline state on a first launch with no connection', async () => {
  const phone = createPhone();
  phone.server.mode = 'offline';

  await launchApp(phone);

  expect(await screen.findByRole('heading', { name: 'Connect to get the library' })).toBeOnTheScreen();
});

it('shows the empty state for an empty catalogue', async () => {
  const phone = createPhone();
  phone.server.library.catalog = { categories: [], books: [], commentators: [] };

  await launchApp(phone);

  expect(await screen.findByRole('heading', { name: 'No books here yet' })).toBeOnTheScreen();
});

it('shows the empty state for a book with no sections', async () => {
  const phone = createPhone();
  phone.server.library.contents.genesis.sections = [];
  await launchApp(phone);

  await openBook('Tanakh', 'Genesis');

  expect(await screen.findByRole('heading', { name: 'No text yet' })).toBeOnTheScreen();
});

it('starts on Retry after the database failed to open', async () => {
  const phone = createPhone({ isScreenReaderEnabled: false });
  phone.storage.mode = 'broken';
  await launchApp(phone);
  await screen.findByRole('heading', { name: 'Nekudot could not start' });
  phone.storage.mode = 'working';

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
