import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, openBook, pressButton, pressButtons, typeText } from '../driver';

it('acceptance check 8: a search for "Brachos" lists Berakhot first', async () => {
  await launchApp();
  await pressButton(/^Search/);

  await typeText('Book, daf or chapter', 'Brachos');

  const [firstResult] = await screen.findAllByRole('button', { name: /, (Talmud|Tanakh|Halakhah)$/ });
  expect(firstResult.props.accessibilityLabel).toBe('Berakhot, Talmud');
});

it('acceptance check 11: turning on restore brings back a renamed book and a removed category', async () => {
  await launchApp();
  await openBook('Tanakh', 'Genesis');
  await pressButtons('Menu', 'Rename');
  await typeText('Name', 'Bereishis');
  await pressButton('Save');
  await screen.findByRole('heading', { name: /^Bereishis/ });
  await pressButtons('Back', 'Back', /^Halakhah/, 'Menu', 'Remove', 'Remove');
  expect(screen.queryByRole('button', { name: /^Halakhah/ })).toBeNull();

  await pressButton('Settings');
  await fireEvent(screen.getByRole('switch', { name: /^Restore library arrangement/ }), 'valueChange', true);
  await pressButtons('Restore', 'Done', 'Back');

  expect(screen.getByRole('button', { name: /^Halakhah/ })).toBeOnTheScreen();
  await pressButton(/^Tanakh/);
  expect(screen.getByRole('button', { name: 'Genesis' })).toBeOnTheScreen();
});
