import { screen } from '@testing-library/react-native';

import { downloadGenesis, launchApp, openBook, pressButtons, relaunchApp } from '../driver';
import { createPhone } from '../fakes/phone';

function publishGenesis({ server }) {
  const { categories, books } = server.library.catalog;
  const category = {
    id: 'extra',
    parentId: null,
    titleEn: 'Extra',
    titleHe: 'נוסף',
    order: 99,
    source: 'publisher',
  };
  server.library.catalog = {
    ...server.library.catalog,
    categories: [...categories, category],
    books: books.map((book) =>
      book.id === 'genesis' ? { ...book, categoryId: 'extra', source: 'publisher' } : book,
    ),
  };
}

it("downloads a publisher's book when it is first opened", async () => {
  const phone = createPhone();
  publishGenesis(phone);
  await launchApp(phone);

  await openBook('Extra', 'Genesis');

  expect(await screen.findByLabelText(/^On your phone/)).toBeOnTheScreen();
});

it('lists a new category at the next launch', async () => {
  const phone = await launchApp();
  await screen.findByRole('button', { name: /^Tanakh/ });
  publishGenesis(phone);

  await relaunchApp(phone);

  expect(await screen.findByRole('button', { name: 'Extra, 1 book' })).toBeOnTheScreen();
});

it('lists a withdrawn book in Storage as no longer offered', async () => {
  const phone = await downloadGenesis();
  const { catalog } = phone.server.library;
  phone.server.library.catalog = { ...catalog, books: catalog.books.filter(({ id }) => id !== 'genesis') };
  await relaunchApp(phone);

  await pressButtons('Settings', /^Storage/);

  expect(await screen.findByRole('button', { name: /^Book no longer offered/ })).toBeOnTheScreen();
});
