import { DAGESH, extractLetters, HIRIQ, HOLAM, KAMATZ, normalizeWord, PATACH, SHEVA } from '../points';
import { readWithPrefix } from '../reading/prefixes';

/** Model-labelled: words that pointed editions often leave unpointed, in citations, instructions and Names. */
const COMMON_WORDS = `
אֲבָל אוֹ אוֹמֵר אוֹמְרִים אַחַר אֶחָד אֵין אֶל אֶלָּא אִם אָמַר אָמֵן אֲנִי אַף אֲשֶׁר אֶת אַתָּה בּוֹ בֵּין בֵּית בֶּן בָּרוּךְ
גַּם דַּף הוּא הִיא הֵם הֲלָכָה זֶה זוֹ חַזָּן טוּר יוֹם יוֹסֵף יֵשׁ יִשְׂרָאֵל כָּאן כִּי כָּל כֵּן כְּמוֹ לֹא לוֹ לִי לֵיהּ מַה מִי
מִן מִשְׁנָה מֹשֶׁה סִימָן סְעִיף עַד עוֹד עַיֵּן עַל עִם עַמּוּד פָּסוּק פֶּרֶק קָהָל רַב רַבִּי שַׁבָּת שֶׁל שָׁם תּוֹרָה
בְּרֵאשִׁית שְׁמוֹת וַיִּקְרָא בַּמִּדְבָּר דְּבָרִים תְּהִלִּים תְּהִילִּים מִשְׁלֵי אִיּוֹב יְשַׁעְיָה יְשַׁעְיָהוּ יִרְמְיָה יְחֶזְקֵאל
שְׁמוּאֵל מְלָכִים בְּרָכוֹת אֱלוֹקִים אֱלוֹקֵי אֱלוֹקֵינוּ אֱלוֹקֶיךָ אֱלוֹקֵיכֶם
וְכָל בְּכָל לְכָל וְכֵן לָכֵן צָרִיךְ לוֹמַר אוֹתוֹ שְׁלִיחַ צִבּוּר בְּרָכָה מִצְוָה פְּעָמִים
`;
const READINGS_BY_LETTERS = new Map(
  COMMON_WORDS.trim()
    .split(/\s/)
    .map((word) => [extractLetters(word), word]),
);

/** Groups: a consonant, and the letter that spells its vowel. */
const SYLLABLE_PATTERN = /(וו|יי|.)(ו(?!ו)|י(?![יו])|[אה]$|)/g;
const VOWELS_BY_LETTER: Record<string, string> = { ו: `ו${HOLAM}`, י: HIRIQ, א: KAMATZ, ה: KAMATZ };

/** Reads the vowel letters, and separates the other consonants with patach and sheva in turn. */
function guessPoints(letters: string): string {
  let isAfterPatach = false;
  return letters.replace(
    SYLLABLE_PATTERN,
    (source, spelling: string, vowelLetter: string, offset: number) => {
      const consonant = spelling.charAt(0) + (offset === 0 && 'בכפת'.includes(spelling) ? DAGESH : '');
      const remainingCount = letters.length - offset - source.length;
      if (vowelLetter || (remainingCount === 0 && offset > 0)) {
        isAfterPatach = false;
        const isSuffixU = vowelLetter === 'ו' && remainingCount === 0 && spelling === 'נ';
        return consonant + (isSuffixU ? `ו${DAGESH}` : (VOWELS_BY_LETTER[vowelLetter] ?? ''));
      }
      const isConjunction = offset === 0 && spelling === 'ו' && remainingCount > 1;
      const hasSheva = isConjunction || (isAfterPatach && remainingCount > 1 && !'אעהח'.includes(spelling));
      isAfterPatach = !hasSheva;
      return consonant + (hasSheva ? SHEVA : PATACH);
    },
  );
}

/** Returns a plausible pointing for a stray unpointed word. Unpointed texts go to the server instead. */
export function pointWord(word: string): string {
  const letters = extractLetters(word);
  return normalizeWord(
    readWithPrefix(letters, (stem) => READINGS_BY_LETTERS.get(stem)) ?? guessPoints(letters),
  );
}
