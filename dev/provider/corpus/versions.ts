import { trimTrailingGaps } from './jaggedText';
import type { JaggedText, Language, ManifestText, ReadCorpusFile, VersionText } from './types';

/** What the provider states about a version of this title and the export files omit. */
const KNOWN_VERSIONS: Record<string, { priority?: number; license?: string }> = {
  'Miqra according to the Masorah': { priority: 2 },
  "Tanach with Ta'amei Hamikra": { priority: 1 },
  'THE JPS TANAKH: Gender-Sensitive Edition': { priority: 8 },
  'William Davidson Edition - Vocalized Aramaic': { priority: 3, license: 'CC-BY-NC' },
  'William Davidson Edition - English': { priority: 2 },
  'Wikisource Talmud Bavli': { license: 'CC-BY-SA' },
  'Torat Emet 357': { priority: 1, license: 'Public Domain' },
  'Torat Emet 363': { priority: 1, license: 'Public Domain' },
  'The Metsudah siddur, 1981': { priority: 2 },
  'Translation based on the Metsudah linear siddur, by Avrohom Davis, 1981': { priority: 2 },
};

const LANGUAGE_FAMILIES: Record<string, string> = { he: 'hebrew', en: 'english', yi: 'yiddish' };

/** Fields that the provider sends as an empty string when they are not set. */
const UNSET_FIELDS = {
  status: '',
  versionNotes: '',
  formatAsPoetry: '',
  digitizedBySefaria: '',
  method: '',
  heversionSource: '',
  versionUrl: '',
  versionSource: '',
  versionTitleInHebrew: '',
  versionNotesInHebrew: '',
  shortVersionTitle: '',
  shortVersionTitleInHebrew: '',
  extendedNotes: '',
  extendedNotesHebrew: '',
  purchaseInformationImage: '',
  purchaseInformationURL: '',
  hasManuallyWrappedRefs: '',
};

export interface VersionMetadata {
  versionTitle: string;
  priority: number | '';
  license: string;
  language: Language;
  actualLanguage: string;
  languageFamilyName: string;
  isSource: boolean;
  isPrimary: boolean;
  direction: 'rtl' | 'ltr';
}

/** One version of one book. Its file is parsed on first use. */
export class Version {
  readonly metadata: VersionMetadata;
  private text: VersionText | undefined;

  constructor(
    private readonly entry: ManifestText,
    private readonly readFile: ReadCorpusFile,
  ) {
    const versionTitle = entry.merged_from?.at(-1) ?? entry.version_title;
    const known = KNOWN_VERSIONS[versionTitle];
    const isSource = entry.actual_language === 'he';
    this.metadata = {
      ...UNSET_FIELDS,
      versionTitle,
      priority: known?.priority ?? '',
      license: entry.license ?? known?.license ?? '',
      language: entry.language,
      actualLanguage: entry.actual_language,
      languageFamilyName: LANGUAGE_FAMILIES[entry.actual_language] ?? entry.actual_language,
      isSource,
      isPrimary: isSource,
      direction: entry.language === 'he' ? 'rtl' : 'ltr',
    };
  }

  /** Returns the text of the leaf at `nodePath`: English node titles, with `''` for a default node. */
  getLeafText(nodePath: string[]): JaggedText {
    this.text ??= trimLeaves((JSON.parse(this.readFile(this.entry.path)) as { text: VersionText }).text);
    let text: VersionText = this.text;
    for (const nodeTitle of nodePath) {
      // A file from before the book became complex holds only the array of the default node.
      if (isJaggedText(text)) return nodeTitle === '' ? text : [];
      text = text[nodeTitle] ?? [];
    }
    return isJaggedText(text) ? text : [];
  }
}

function isJaggedText(text: VersionText): text is JaggedText {
  return typeof text === 'string' || Array.isArray(text);
}

function trimLeaves(text: VersionText): VersionText {
  if (isJaggedText(text)) return trimTrailingGaps(text);
  return Object.fromEntries(Object.entries(text).map(([title, child]) => [title, trimLeaves(child)]));
}

/** Returns the versions of `entries`, highest priority first. */
export function buildVersions(entries: ManifestText[], readFile: ReadCorpusFile): Version[] {
  return entries
    .map((entry) => new Version(entry, readFile))
    .sort((left, right) => Number(right.metadata.priority) - Number(left.metadata.priority));
}
