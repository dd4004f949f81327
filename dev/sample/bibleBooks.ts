import { buildAltStruct, buildLeaf } from './schemas';
import type { SampleBook } from './types';

/** Rows of morphhb file name, English title and Hebrew title, by category. */
const BOOKS_BY_CATEGORY: Record<string, [string, string, string][]> = {
  Torah: [
    ['Gen', 'Genesis', 'בראשית'],
    ['Exod', 'Exodus', 'שמות'],
    ['Lev', 'Leviticus', 'ויקרא'],
    ['Num', 'Numbers', 'במדבר'],
    ['Deut', 'Deuteronomy', 'דברים'],
  ],
  Prophets: [
    ['Josh', 'Joshua', 'יהושע'],
    ['Judg', 'Judges', 'שופטים'],
    ['1Sam', 'I Samuel', 'שמואל א'],
    ['2Sam', 'II Samuel', 'שמואל ב'],
    ['1Kgs', 'I Kings', 'מלכים א'],
    ['2Kgs', 'II Kings', 'מלכים ב'],
    ['Isa', 'Isaiah', 'ישעיהו'],
    ['Jer', 'Jeremiah', 'ירמיהו'],
    ['Ezek', 'Ezekiel', 'יחזקאל'],
    ['Hos', 'Hosea', 'הושע'],
    ['Joel', 'Joel', 'יואל'],
    ['Amos', 'Amos', 'עמוס'],
    ['Obad', 'Obadiah', 'עובדיה'],
    ['Jonah', 'Jonah', 'יונה'],
    ['Mic', 'Micah', 'מיכה'],
    ['Nah', 'Nahum', 'נחום'],
    ['Hab', 'Habakkuk', 'חבקוק'],
    ['Zeph', 'Zephaniah', 'צפניה'],
    ['Hag', 'Haggai', 'חגי'],
    ['Zech', 'Zechariah', 'זכריה'],
    ['Mal', 'Malachi', 'מלאכי'],
  ],
  Writings: [
    ['Ps', 'Psalms', 'תהילים'],
    ['Prov', 'Proverbs', 'משלי'],
    ['Job', 'Job', 'איוב'],
    ['Song', 'Song of Songs', 'שיר השירים'],
    ['Ruth', 'Ruth', 'רות'],
    ['Lam', 'Lamentations', 'איכה'],
    ['Eccl', 'Ecclesiastes', 'קהלת'],
    ['Esth', 'Esther', 'אסתר'],
    ['Dan', 'Daniel', 'דניאל'],
    ['Ezra', 'Ezra', 'עזרא'],
    ['Neh', 'Nehemiah', 'נחמיה'],
    ['1Chr', 'I Chronicles', 'דברי הימים א'],
    ['2Chr', 'II Chronicles', 'דברי הימים ב'],
  ],
};

const BOOK_DETAILS: Record<string, Partial<SampleBook>> = {
  Genesis: {
    description: {
      en: 'The creation of the world and the lives of the patriarchs.',
      he: 'בריאת העולם ותולדות האבות.',
    },
    variants: ['Bereshit', 'Bereishis'],
    altStructs: {
      Parasha: buildAltStruct('Genesis', [
        ['Bereshit', 'בראשית', '1:1-6:8'],
        ['Noach', 'נח', '6:9-11:32'],
        ['Lech Lecha', 'לך לך', '12:1-17:27'],
        ['Vayera', 'וירא', '18:1-22:24'],
        ['Chayei Sara', 'חיי שרה', '23:1-25:18'],
        ['Toldot', 'תולדות', '25:19-28:9'],
        ['Vayetzei', 'ויצא', '28:10-32:3'],
        ['Vayishlach', 'וישלח', '32:4-36:43'],
        ['Vayeshev', 'וישב', '37:1-40:23'],
        ['Miketz', 'מקץ', '41:1-44:17'],
        ['Vayigash', 'ויגש', '44:18-47:27'],
        ['Vayechi', 'ויחי', '47:28-50:26'],
      ]),
    },
  },
  Psalms: {
    description: { en: 'Songs of praise, thanks and petition.', he: 'מזמורי שבח, הודיה ותחינה.' },
    variants: ['Tehillim'],
  },
};

export const BIBLE_BOOKS: SampleBook[] = Object.entries(BOOKS_BY_CATEGORY).flatMap(([category, rows]) =>
  rows.map(([osisId, title, heTitle]) => ({
    title,
    heTitle,
    osisId,
    categories: ['Tanakh', category],
    schema: buildLeaf('Chapter', 'Verse'),
    ...BOOK_DETAILS[title],
  })),
);
