// Seeded property tests of the parsers of typed, stored and downloaded input. Backups and braille have their own.
import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { SLOTS } from '@/domain/cycles/cycle';
import { formatHebrewNumeral } from '@/domain/hebrew/numerals';
import { keyBindingSchema } from '@/domain/keys/keyBinding';
import { formatCommandLink, isCommandLink, parseCommandLink } from '@/domain/keys/links';
import { findSectionByNumber } from '@/domain/library/contents';
import { findParagraphIndex } from '@/domain/reader/position';
import { applyBlockEdit } from '@/domain/scans/blocks';
import { formatDayNumber, parseDayNumber } from '@/domain/schedules/dayNumbers';
import { parseAddresses } from '@/domain/search/address';
import { parseHebrewNumeral } from '@/domain/search/numbers';
import { parseQuery } from '@/domain/search/query';
import { parseStructure, resolveAddress, resolveHeading } from '@/domain/search/structure';
import { listTokens } from '@/domain/search/tokens';
import { parseWordQueries } from '@/domain/search/words/query';
import { splitIntoWords } from '@/domain/search/words/words';
import { getBookMarkOptions, parseSettings } from '@/domain/settings/settings';
import { splitPhrases } from '@/domain/speech/phrases';
import { splitEnglishText } from '@/domain/speech/playback/english';
import { pronouncePhrase } from '@/domain/speech/pronunciation/pronounce';
import { parseVoicePack } from '@/domain/speech/voicePack';
import { splitIntoRuns } from '@/domain/text/runs';
import { readLaunchSnapshot } from '@/services/storage/launchSnapshot';

import { buildSectionSummary } from '../builders';

fc.configureGlobal({ seed: 20270111, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 50) });

const SYSTEM = { language: 'en', prefersDarkTheme: false, isIsrael: false };

const listCharacters = (firstCode, lastCode) =>
  Array.from({ length: lastCode - firstCode + 1 }, (_, index) => String.fromCharCode(firstCode + index));

/** Mostly the characters and words to which the parsers react, and sometimes any other. */
const anyText = fc.string({
  maxLength: 40,
  size: 'max',
  unit: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...listCharacters(0x5d0, 0x5ea)) },
    {
      weight: 3,
      arbitrary: fc.constantFrom(...listCharacters(0x591, 0x5c7), ...listCharacters(0x5f0, 0x5f4)),
    },
    { weight: 4, arbitrary: fc.constantFrom(...'     \n"\'.:,?-()[]0129ab') },
    fc.constantFrom('daf', 'perek', 'lamed', 'constructor', '__proto__', ...listCharacters(0xfb1d, 0xfb4f)),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});

const checkProperty = (...args) => fc.assert(fc.property(...args));

describe('links', () => {
  it('parses the link of any command back to that command', async () => {
    const commands = fc.oneof(
      fc.record({ type: fc.constant('selectSlot'), slot: fc.constantFrom(...SLOTS) }),
      fc.record({ type: fc.constantFrom('nextCycle', 'previousCycle', 'toggleSpeech', 'stopSpeech') }),
      fc.record({ type: fc.constant('openBook'), bookId: fc.stringMatching(/^[a-z0-9]+(-[a-z0-9]+)*$/) }),
    );

    await checkProperty(commands, (command) => {
      expect(parseCommandLink(formatCommandLink(command))).toEqual(command);
    });
  });

  it('yields a valid command or none for any link', async () => {
    await checkProperty(fc.constantFrom('', 'cycle/', 'book/', 'speech/'), anyText, (resource, argument) => {
      const url = `nekudot://${resource}${argument}`;
      const command = parseCommandLink(url);
      return !command || (isCommandLink(url) && keyBindingSchema.safeParse({ keyName: '', command }).success);
    });
  });
});

describe('numbers and dates', () => {
  const sections = Array.from({ length: 130 }, (_, index) =>
    buildSectionSummary(index + 1, { labelHe: formatHebrewNumeral(index + 1) }),
  );
  const numbers = fc.noBias(fc.integer({ min: 1, max: 130 }));
  const formats = fc.constantFrom(
    String,
    (number) => ` 0${number} `,
    formatHebrewNumeral,
    (number) => formatHebrewNumeral(number).replace(/(.)$/, '״$1'),
  );

  it('finds a section by its number in any form', async () => {
    await checkProperty(
      numbers,
      formats,
      (number, format) => findSectionByNumber(sections, format(number)).number === number,
    );
  });

  it('finds a paragraph by its number in any form', async () => {
    await checkProperty(
      numbers,
      formats,
      (number, format) => findParagraphIndex(format(number), 130) === number - 1,
    );
  });

  it('finds no paragraph outside the section for any text', async () => {
    await checkProperty(anyText, (text) => [undefined, 0, 1, 2].includes(findParagraphIndex(text, 3)));
  });

  it('parses any Hebrew numeral back to its value', async () => {
    await checkProperty(
      fc.integer({ min: 1, max: 2000 }),
      (value) => parseHebrewNumeral(formatHebrewNumeral(value)) === value,
    );
  });

  it('parses any date back to its day number', async () => {
    await checkProperty(
      fc.integer({ min: -20_000, max: 50_000 }),
      (day) => parseDayNumber(formatDayNumber(day)) === day,
    );
  });
});

describe('search queries', () => {
  it('yields at most 14 words, none of them empty, for any query', async () => {
    await checkProperty(anyText, (text) => {
      const words = parseQuery(text);
      return words.length <= 14 && words.every(({ spelling }) => spelling !== '');
    });
  });

  it('yields only whole numbers in an address', async () => {
    await checkProperty(anyText, (text) =>
      parseAddresses(listTokens(text).slice(0, 3)).every(({ numbers }) => numbers.every(Number.isInteger)),
    );
  });

  it('keeps every word of a word search, in order, whatever the quote marks', async () => {
    await checkProperty(anyText, (text) => {
      const expectedWords = splitIntoWords(text).map((word) => word.text);
      for (const query of parseWordQueries(text)) expect(query.flat()).toEqual(expectedWords);
    });
  });
});

describe('book structures', () => {
  const book = { id: 'book', ref: 'Book', refHe: 'ספר' };
  const sectionNumbers = fc.integer({ min: 1, max: 200 });
  const anyLines = fc.string({
    maxLength: 80,
    size: 'max',
    unit: fc.oneof({ weight: 20, arbitrary: fc.constantFrom(...'\t\t\t\n :-it0129') }, anyText),
  });

  it('resolves exactly the section numbers that the runs of a unit contain', async () => {
    const runLists = fc.array(fc.tuple(sectionNumbers, sectionNumbers), { minLength: 1 });

    await checkProperty(runLists, sectionNumbers, (runs, number) => {
      const { units } = parseStructure(book, `i\t${runs.map((run) => run.join('-')).join(' ')}`, '');
      const resolution = resolveAddress(units, [], { numbers: [number] });
      const isInRun = runs.some(([first, last]) => number >= first && number <= last);
      expect(resolution.id ?? resolution).toBe(isInRun ? `book.${number}` : 'outOfRange');
    });
  });

  it('yields no section of another book for any units and headings', async () => {
    await checkProperty(anyLines, anyLines, sectionNumbers, (unitLines, headingLines, number) => {
      const { units, headings } = parseStructure(book, unitLines, headingLines);
      const resolutions = [
        ...headings.map(resolveHeading),
        ...['chapter', 'daf'].map((unit) => resolveAddress(units, headings, { unit, numbers: [number] })),
      ];
      return resolutions.every((section) => typeof section !== 'object' || section.id.startsWith('book'));
    });
  });
});

describe('stored settings', () => {
  const defaults = parseSettings({}, SYSTEM);
  const keys = fc.constantFrom(...Object.keys(defaults));

  it('lets no value of one setting change another', async () => {
    await checkProperty(keys, fc.jsonValue(), (key, value) => {
      expect({ ...parseSettings({ [key]: value }, SYSTEM), [key]: defaults[key] }).toEqual(defaults);
    });
  });

  it('yields settings that parse to themselves', async () => {
    await checkProperty(fc.dictionary(keys, fc.jsonValue()), (stored) => {
      const settings = parseSettings(stored, SYSTEM);
      expect(parseSettings(settings, SYSTEM)).toEqual(settings);
    });
  });

  it('follows the vowel mode in any book without an override', async () => {
    await checkProperty(anyText, (bookId) => getBookMarkOptions(defaults, bookId).vowelMode === 'full');
  });

  it('reads a launch snapshot from any stored text', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const property = fc.property(fc.oneof(fc.json(), anyText), async (text) => {
      expect(await readLaunchSnapshot({ getItem: async () => text })).toEqual({
        settings: expect.any(Object),
        lastPosition: null,
        isReaderOpen: text === 'true',
      });
    });

    await fc.assert(property);
  });
});

describe('texts', () => {
  const removeSpaces = (text) => text.replace(/\s/g, '');

  it('loses no character when it splits a text into runs', async () => {
    await checkProperty(anyText, fc.constantFrom('he', 'en'), (text, language) => {
      const runs = splitIntoRuns({ text, language, spans: [] });
      return runs.map((run) => run.text).join('') === text;
    });
  });

  it('loses no character of an edited scan paragraph, and repeats no block id', async () => {
    const blocks = [0, 1].map((id) => ({
      id,
      kind: 'paragraph',
      text: '',
      doubtfulWords: [],
      headingStyle: null,
    }));

    await checkProperty(anyText, (text) => {
      const edited = applyBlockEdit(blocks, 0, { kind: 'paragraph', text });
      expect(removeSpaces(edited.map((block) => block.text).join(''))).toBe(removeSpaces(text));
      expect(new Set(edited.map(({ id }) => id)).size).toBe(edited.length);
    });
  });

  it('splits English into segments of at most 300 characters and loses none', async () => {
    await checkProperty(fc.array(anyText, { maxLength: 40, size: 'max' }), (parts) => {
      const segments = splitEnglishText(parts.join(''));
      expect(removeSpaces(segments.join(''))).toBe(removeSpaces(parts.join('')));
      expect(segments.filter(({ length }) => length === 0 || length > 300)).toEqual([]);
    });
  });

  it('pronounces each word of any Hebrew or Yiddish text with at least one syllable', async () => {
    await checkProperty(anyText, fc.constantFrom('he', 'yi'), (text, language) => {
      const words = splitPhrases({ text, language: 'he', spans: [] }, { language }).flatMap(pronouncePhrase);
      return words.every(({ syllables }) => syllables.length > 0);
    });
  });
});

describe('voice packs', () => {
  const pack = readFileSync('server/assets/voices/litvish.pack');

  it('rejects a pack that is cut at any length, with its own error', async () => {
    await checkProperty(fc.oneof(fc.nat(30_000), fc.nat(pack.length - 1)), (byteCount) => {
      expect(() => parseVoicePack(pack.subarray(0, byteCount))).toThrow(/voice pack/);
    });
  });

  it('rejects a pack with any other byte in its preamble, with its own error', async () => {
    await checkProperty(fc.nat(11), fc.integer({ min: 1, max: 255 }), (offset, mask) => {
      pack[offset] ^= mask;
      try {
        expect(() => parseVoicePack(pack)).toThrow(/voice pack/);
      } finally {
        pack[offset] ^= mask;
      }
    });
  });
});
