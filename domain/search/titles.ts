/** A part of a title. Books whose titles have a part with the same `key` share its names. */
export interface TitlePart {
  key: string;
  text: string;
}

const BASE_SEPARATOR_EN = ' on ';
const BASE_SEPARATOR_HE = ' על ';

/** Collections and commentaries that the provider names without a separator: `Mishnah Peah`, `Rif Yoma`. */
const COLLECTION_PATTERN =
  /^(?:Mishnah?|Jerusalem Talmud|Yerushalmi|Tosefta|Onkelos|Rif|משנה(?! תורה| למלך)|(?:תלמוד )?ירושלמי|תוספתא|(?:תרגום )?אונקלוס|רי"ף) /;

/** Splits `Bartenura on Mishnah Peah` into the commentator and the base text. Any other title is one phrase. */
export function splitTitle(title: string): string[] {
  const separator = title < 'א' ? BASE_SEPARATOR_EN : BASE_SEPARATOR_HE;
  const index = title.indexOf(separator);
  return index < 0 ? [title] : [title.slice(0, index), title.slice(index + separator.length)];
}

/** Splits `Mishnah Peah` or `Shulchan Arukh, Orach Chayim` into the collection and the volume. */
export function splitPhrase(phrase: string): TitlePart[] {
  const commaIndex = phrase.indexOf(', ');
  if (commaIndex >= 0) {
    const collection = phrase.slice(0, commaIndex);
    // `Eruvin` in `Mishneh Torah, Eruvin` is not the tractate, so its key is the whole phrase.
    return [
      { key: collection, text: collection },
      { key: phrase, text: phrase.slice(commaIndex + 2) },
    ];
  }
  const collection = COLLECTION_PATTERN.exec(phrase)?.[0];
  if (!collection) return [{ key: phrase, text: phrase }];
  return [collection.trimEnd(), phrase.slice(collection.length)].map((text) => ({ key: text, text }));
}
