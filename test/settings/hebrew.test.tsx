import { fireEvent, screen } from '@testing-library/react-native';

import { openDatabase } from '@/services/storage/database';
import { appendLibraryEdit } from '@/services/storage/libraryEdits';

import {
  flushUpdates,
  getParagraph,
  getParagraphLabel,
  launchApp,
  pressButton,
  pressButtons,
  runCustomAction,
  swipeSection,
} from '../driver';
import { createPhone } from '../fakes/phone';
import { buildRecognizedPage } from '../fakes/scanning';
import { listRenderedText } from '../renderedText';

const LICENSE_NAME_PATTERN =
  /CC0(-1\.0)?|CC\sBY(-SA|-NC)?|\b(MIT|ISC|0BSD|OFL-1\.1|BSD-\d-Clause|Apache-2\.0)\b/g;
/** Format names, links, and the sample word in Braille ASCII. */
const FORMAT_PATTERN = /BRF|PEF|PDF|nekudot:\/\/\S+|^\S+ תווים חלופיים/g;
const GENESIS = [/^תנ״ך,/, 'בראשית'];
const READER = [...GENESIS, 'התחלת הלימוד', '1 חומש'];
const CYCLE_EDITOR = [...READER, 'עריכת סבב 1'];
const SCAN_REVIEW = ['הוספת ספר', /^צילום,/, 'צילום עמוד', 'צילום חוזר של עמוד 1', 'סיום'];
const APPEARANCE = ['הגדרות', /^טקסט ומראה/];

/** The buttons that lead to each screen. The previews show a translation, which is content. */
const PATHS = {
  'Library, Category and Book Detail': [/^הלכה,/, 'אורח חיים', /^א – נ/, 'מעבר'],
  Reader: [...READER, '9 ריק'],
  'Cycle Editor': [...CYCLE_EDITOR, 'מחיקת רש״י', /^תרגום,/],
  'layer picker': [...CYCLE_EDITOR, 'הוספת שכבה'],
  Cycles: ['הגדרות', /^סבבים/],
  'Appearance and Typeface': [...APPEARANCE, /^כתב/],
  Language: ['הגדרות', /^שפה/],
  About: ['הגדרות', /^אודות/],
  Licence: ['הגדרות', /^אודות/, /^ISC/],
  'Braille display': ['הגדרות', /^צג ברייל/],
  Shortcuts: ['הגדרות', /^קיצורי דרך/],
  'Assigned keys and key capture': ['הגדרות', /^מקשים אישיים/, 'הסבב הבא'],
  'Reader menu': [...READER, 'עוד'],
  'Go to paragraph': [...READER, 'עוד', 'מעבר לפסקה', 'מעבר'],
  Bookmark: [...READER, 'עוד', /^הוספת סימנייה/],
  Export: [...READER, 'עוד', /^ייצוא/],
  'book menu': [...GENESIS, /^הורדה/, 'תפריט'],
  Rename: [...GENESIS, 'תפריט', 'שינוי שם'],
  Move: [...GENESIS, 'תפריט', 'העברה'],
  'Arrange chapters and their menu': [...GENESIS, 'תפריט', 'עריכת הפרקים', 'ב', 'הסרה'],
  'Read aloud settings': ['הגדרות', /^הקראה,/, 'הורדת הקול', 'הסרת הקול'],
  'player and Now reading': [...READER, 'הקראה', 'הורדת הקול', /^מוקרא כעת/, '15 דקות'],
  'fetch of vowels': [...GENESIS, /^הכנה להאזנה/, 'הסרת הניקוד שנוסף'],
  Backup: ['הגדרות', /^גיבוי/],
  'Backup made': ['הגדרות', /^גיבוי/, /^שמירת גיבוי/, 'שמירת עותק נוסף'],
  History: [...READER, 'עוד', /^היסטוריה/, 'מחיקת ההיסטוריה'],
  Storage: ['הגדרות', /^אחסון/],
  'Add a book': ['הוספת ספר'],
  Capture: ['הוספת ספר', /^צילום,/, 'צילום עמוד', 'צילום חוזר של עמוד 1'],
  'scan review and its editor': [...SCAN_REVIEW, 'שלום'],
  'Send to publisher': [
    ...SCAN_REVIEW,
    'שמירה ב״הסריקות שלי״',
    /^שליחה למוציא לאור/,
    'שליחה',
    'בדיקה אם יש תשובה',
  ],
  Search: [/^חיפוש/, /^מקץ/],
  'Daily and Portion': [/^לימוד יומי/, /, פרשת השבוע · /],
  'Schedules and rite': [/^לימוד יומי/, 'סדרי לימוד ונוסח'],
  'Prayer Book': [/^לימוד יומי/, /^סידור/],
};
const PREVIEW_TRANSLATION = 'God said: ‘Let there be light.’';

function listLatinText() {
  // A licence's legal text stays in English, and is marked as such.
  const legalTexts = screen.container
    .queryAll(({ props }) => props.accessibilityLanguage === 'en')
    .flatMap((element) => listRenderedText(element));
  return listRenderedText()
    .filter((text) => text !== PREVIEW_TRANSLATION && !legalTexts.includes(text))
    .filter((text) => /[A-Za-z]/.test(text.replace(LICENSE_NAME_PATTERN, '').replace(FORMAT_PATTERN, '')));
}

async function openHebrewScreen(path) {
  const phone = await launchApp(createPhone({ language: 'he' }));
  phone.scanning.queuePhotos(buildRecognizedPage(['שלום']));
  for (const name of path) await pressButton(name);
  await flushUpdates();
  return phone;
}

it.each(Object.entries(PATHS))('shows no Latin letter on %s', async (_screenName, path) => {
  await openHebrewScreen(path);

  expect(listLatinText()).toEqual([]);
});

it('shows no Latin letter on Restore library arrangement', async () => {
  await openHebrewScreen(['הגדרות']);

  await fireEvent(screen.getByRole('switch'), 'valueChange', false);
  await screen.findByRole('button', { name: 'סיום' });

  expect(listLatinText()).toEqual([]);
});

it('shows no Latin letter on the display set-up', async () => {
  await launchApp({ ...createPhone({ language: 'he' }), isSetupDue: false });
  await screen.findByRole('button', { name: 'דילוג' });

  expect(listLatinText()).toEqual([]);
});

it('shows no Latin letter when the launch fails', async () => {
  const phone = createPhone({ language: 'he', isScreenReaderEnabled: false });
  phone.storage.mode = 'broken';
  await launchApp(phone);
  await screen.findByRole('button', { name: 'ניסיון נוסף' });

  expect(listLatinText()).toEqual([]);
});

it('shows no Latin letter in a failure', async () => {
  const phone = await openHebrewScreen(READER);
  phone.server.mode = 'provider_unavailable';

  await pressButton('הבא');
  await screen.findByRole('button', { name: 'ניסיון נוסף' });

  expect(listLatinText()).toEqual([]);
});

it('opens the next section on a swipe to the right, and counts its paragraphs in the dual', async () => {
  await openHebrewScreen(READER);

  await swipeSection(120);

  expect(await screen.findByText('סוף בראשית ב. שתי פסקאות.')).toBeOnTheScreen();
});

it('switches to a right-to-left Hebrew interface with no restart', async () => {
  await launchApp();
  await pressButton('Settings');
  await pressButton(/^Language/);

  await pressButton('עברית, Menus and buttons');

  expect(screen.getByText('הטקסט העיקרי')).toHaveStyle({ writingDirection: 'rtl' });
});

describe('a section whose reference has an ASCII quote', () => {
  async function openQuotedSection(phone = createPhone({ language: 'he' })) {
    phone.server.library.contents.genesis.sections[0].refHe = 'רש"י א';
    await launchApp(phone);
    await pressButtons(...READER);
  }

  it("has gershayim in the Reader's header and end marker", async () => {
    await openQuotedSection();

    expect(await screen.findByRole('heading', { name: /^רש״י א/ })).toBeOnTheScreen();
    expect(await screen.findByText(/^סוף רש״י א\./)).toBeOnTheScreen();
  });

  it('has gershayim in Where am I', async () => {
    await openQuotedSection();
    await screen.findByText(/^סוף /);

    await runCustomAction(getParagraph(1), 'היכן אני');

    expect(getParagraphLabel(1)).toContain('רש״י א');
  });

  it("keeps the user's own name for it as typed", async () => {
    const phone = createPhone({ language: 'he' });
    const edit = { targetKind: 'section', targetId: 'genesis.1', action: 'rename', value: 'מהר"ל' };
    await appendLibraryEdit(await openDatabase(phone.storage.connection), edit);

    await openQuotedSection(phone);

    expect(await screen.findByText(/^סוף בראשית, מהר"ל\./)).toBeOnTheScreen();
  });
});
