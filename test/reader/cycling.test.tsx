import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';

import * as bookOverview from '@/components/book/BookOverview';
import * as paragraphPrint from '@/components/reader/ParagraphPrint';

import { buildParagraph, buildParagraphs } from '../builders';
import {
  flushUpdates,
  getFocusedLabel,
  getParagraph,
  getParagraphLabel,
  openGenesis,
  pressButton,
  pressCycleChord,
  pressEscapeChord,
} from '../driver';
import { createPhone } from '../fakes/phone';

it('cycles a paragraph on a tap', async () => {
  await openGenesis();

  await fireEvent.press(getParagraph(3));

  expect(getParagraphLabel(3)).toBe('דיבור ראשון דיבור שני');
});

it('leaves the other paragraphs on their layers', async () => {
  await openGenesis();
  await pressCycleChord(2);

  await pressCycleChord(3);

  expect([1, 2].map(getParagraphLabel)).toEqual(['פסקה 1', 'Paragraph 2']);
});

it('leaves the Reader on an escape from the base layer', async () => {
  const phone = await openGenesis();

  await pressEscapeChord(phone, 1);

  expect(await screen.findByRole('button', { name: 'Continue where I left off' })).toBeOnTheScreen();
});

it('has one accessible element per paragraph and none for a verse number', async () => {
  await openGenesis();

  expect(screen.getAllByRole('article')).toHaveLength(14);
  expect(within(screen.getByTestId('paragraph-0')).queryByText(/./)).toBeNull();
});

it('keeps the host element on iOS and replaces it on Android', async () => {
  await openGenesis();
  const element = getParagraph(3);

  await pressCycleChord(3, 2);

  expect(getParagraph(3) === element).toBe(Platform.OS === 'ios');
});

it('unmounts a replaced element after focus has moved', async () => {
  await openGenesis();

  await pressCycleChord(3);

  await waitFor(() => expect(screen.getAllByRole('article')).toHaveLength(14));
  await waitFor(() => expect(getFocusedLabel()).toBe('דיבור ראשון דיבור שני'));
});

it('shows the commentary in the next render while storage never answers', async () => {
  const phone = await openGenesis();
  phone.storage.mode = 'unresponsive';

  await pressCycleChord(3);

  expect(getParagraphLabel(3)).toBe('דיבור ראשון דיבור שני');
});

it('lays out an English paragraph that ends with a Hebrew word left to right', async () => {
  const phone = createPhone();
  phone.server.library.sections['genesis.1'].paragraphs = [
    buildParagraph(0, { textEn: 'The word is שלום.' }),
  ];
  await openGenesis(phone);

  await pressCycleChord(1);

  expect(screen.getByText('\u200EThe word is שלום.', { includeHiddenElements: true })).toHaveStyle({
    writingDirection: 'ltr',
  });
});

it('cycles through the layers of the slot chosen on the preset bar', async () => {
  await openGenesis();

  await pressButton('5 Targum');
  await pressCycleChord(3);

  expect(getParagraphLabel(3)).toBe('לשון ארמית');
});

it('keeps the active slot in view when the preset bar narrows', async () => {
  await openGenesis();
  await pressButton('9 Empty');
  const layOutElement = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } });
  await layOutElement(screen.getByRole('button', { name: '9 Empty' }), { x: 460, width: 100 });

  await layOutElement(screen.getByTestId('presetSlots'), { x: 0, width: 260 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 380, animated: false });
});

it('returns to the base text when the slot changes in mid-cycle', async () => {
  await openGenesis();
  await pressCycleChord(3, 2);

  await pressButton('5 Targum');

  expect(getParagraphLabel(3)).toBe('פסקה 3');
});

it('renders each paragraph once, although the commentaries of other cycles arrive later', async () => {
  const renderPrint = jest.spyOn(paragraphPrint, 'ParagraphPrint');

  await openGenesis();

  expect(renderPrint).toHaveBeenCalledTimes(14);
});

it('renders no paragraph and no covered screen when the menu opens', async () => {
  const renderPrint = jest.spyOn(paragraphPrint, 'ParagraphPrint');
  const renderOverview = jest.spyOn(bookOverview, 'BookOverview');
  await openGenesis();
  renderPrint.mockClear();
  renderOverview.mockClear();

  await pressButton('More');
  await flushUpdates();
  await flushUpdates();

  expect(renderPrint).not.toHaveBeenCalled();
  expect(renderOverview).not.toHaveBeenCalled();
});

describe.each([14, 299])('a layer change in a section of %i paragraphs', (paragraphCount) => {
  async function openSection() {
    const phone = createPhone();
    phone.server.library.sections['genesis.1'].paragraphs = buildParagraphs(paragraphCount);
    return openGenesis(phone);
  }

  it('renders one paragraph', async () => {
    const renderPrint = jest.spyOn(paragraphPrint, 'ParagraphPrint');
    await openSection();
    renderPrint.mockClear();

    await pressCycleChord(3);

    expect(renderPrint.mock.calls.map(([props]) => props.number)).toEqual([3]);
  });

  it('does no I/O', async () => {
    const { server, storage } = await openSection();
    await waitFor(() => expect(storage.operations).toContain('set lastPosition'));
    jest.useFakeTimers();
    server.requestPaths.length = 0;
    storage.operations.length = 0;

    await pressCycleChord(3);

    expect([...server.requestPaths, ...storage.operations]).toEqual([]);
  });
});
