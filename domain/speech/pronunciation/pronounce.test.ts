import type { Accent } from '../accent';
import { splitPhrases, type SpeechLanguage } from '../phrases';
import { transcribePhrases } from './pronounce';

function transcribeText(text: string, accent: Accent = 'litvish', language: SpeechLanguage = 'he'): string {
  return transcribePhrases(splitPhrases({ language: 'he', text, spans: [] }, { language }), accent);
}

describe('the two accents', () => {
  const examples: [word: string, litvish: string, chassidish: string][] = [
    ['בְּרֵאשִׁית', 'bəˈrejʃis', 'bəˈrajʃis'],
    ['רוּחַ', 'ˈruax', 'ˈriax'],
    ['בָּרָא', 'ˈbɔrɔ', 'ˈburu'],
    ['מִזְבֵּחַ', 'mizˈbejax', 'mizˈbajax'],
    ['הַשָּׁמַיִם', 'haʃɔˈmajim', 'haʃuˈmajim'],
    ['מִצְוֹת', 'ˈmitsvɔjs', 'ˈmitsvɔjs'],
    ['הָאָרֶץ', 'hɔˈɔrɛts', 'huˈurɛts'],
    ['יִשְׁמְרוּ', 'ˈjiʃməru', 'ˈjiʃməri'],
    ['בָּרוּךְ', 'ˈbɔrux', 'ˈburix'],
    ['הַלְלוּ', 'ˈhaləlu', 'ˈhaləli'],
    ['אַתָּה', 'ˈatɔ', 'ˈatu'],
    ['יַעֲקֹב', 'ˈjaakɔjv', 'ˈjaakɔjv'],
    ['מֶלֶךְ', 'ˈmɛlɛx', 'ˈmejlɛx'],
    ['סֻכָּה', 'ˈsukɔ', 'ˈsiku'],
    ['הָעוֹלָם', 'hɔˈɔjlɔm', 'huˈɔjlɔm'],
    ['דְּבָרָיו', 'dəˈvɔrɔv', 'dəˈvurɔv'],
    ['תּוֹרָה', 'ˈtɔjrɔ', 'ˈtɔjru'],
    ['יְרוּשָׁלִַם', 'jəruʃɔˈlajim', 'jəriʃuˈlajim'],
    ['שַׁבָּת', 'ˈʃabɔs', 'ˈʃabɔs'],
    ['אָמֵן', 'ˈɔmejn', 'ˈumajn'],
    ['יִשְׂרָאֵל', 'jisˈrɔejl', 'jisˈruajl'],
    ['גְּמָרָא', 'gəˈmɔrɔ', 'gəˈmuru'],
    ['מֹשֶׁה', 'ˈmɔjʃɛ', 'ˈmɔjʃɛ'],
    ['רַבָּנַן', 'raˈbɔnan', 'raˈbunan'],
    ['חָכְמָה', 'ˈxɔxmɔ', 'ˈxɔxmu'],
    ['דְּאוֹרַיְיתָא', 'dəɔjˈrajsɔ', 'dəɔjˈrajsu'],
    ['כָּל', 'kɔl', 'kɔl'],
    ['מַאי', 'maj', 'maj'],
    ['שָׁמְרוּ', 'ˈʃɔmru', 'ˈʃumri'],
    ['תְּפִילִּין', 'təˈfilin', 'təˈfilin'],
  ];

  it.each(examples)('reads %s as %s in Litvish', (word, expected) => {
    expect(transcribeText(word, 'litvish')).toBe(expected);
  });

  it.each(examples.map(([word, , expected]) => [word, expected]))(
    'reads %s as %s in Chassidish',
    (word, expected) => {
      expect(transcribeText(word, 'chassidish')).toBe(expected);
    },
  );
});

describe('a pointed word', () => {
  it.each([
    ['on the first letter', 'שְׁמַע', 'ʃəˈma'],
    ['after another sheva', 'נַפְשְׁךָ', 'ˈnafʃəxɔ'],
    ['under a doubled letter', 'דִּבְּרוּ', 'ˈdibəru'],
    ['before the same letter', 'הִנְנִי', 'ˈhinəni'],
  ])('sounds a sheva %s', (_, word, expected) => {
    expect(transcribeText(word)).toBe(expected);
  });

  it.each([
    ['in shtayim', 'שְׁתַּיִם', 'ˈʃtajim'],
    ['after a long vowel', 'אוֹמְרִים', 'ˈɔjmrim'],
    ['in a final pair', 'וַיֵּבְךְּ', 'vaˈjejvk'],
  ])('leaves a sheva silent %s', (_, word, expected) => {
    expect(transcribeText(word)).toBe(expected);
  });

  it.each([
    ['its own code point', 'אׇכְלָה', 'ˈɔxlu'],
    ['a hataf kamatz after it', 'צָהֳרַיִם', 'tsɔhɔˈrajim'],
    ['a stop after the sheva', 'קָרְבָּן', 'ˈkɔrbɔn'],
    ['a listed stem', 'בְּקָדְשׁוֹ', 'bəˈkɔdʃɔj'],
  ])('has a kamatz katan, known by %s', (_, word, expected) => {
    expect(transcribeText(word, 'chassidish')).toBe(expected);
  });

  it.each([
    ['הָעָם', 'hɔˈɔm'],
    ['בַּיּוֹם', 'baˈjɔjm'],
    ['וּבֵין', 'uˈvejn'],
    ['שֶׁהוּא', 'ʃɛˈhu'],
  ])('does not stress the article or conjunction of %s', (word, expected) => {
    expect(transcribeText(word)).toBe(expected);
  });

  it.each([
    ['כַּמָּה', 'ˈkamɔ'],
    ['לָמָּה', 'ˈlɔmɔ'],
  ])('stresses the first syllable of %s, which is no article', (word, expected) => {
    expect(transcribeText(word)).toBe(expected);
  });

  it.each([
    ['עָוֹן', 'ˈɔvɔjn'],
    ['עֲוֺנִי', 'aˈvɔjni'],
    ['צִוּוּ', 'ˈtsivu'],
    ['מִצְוָוה', 'ˈmitsvɔ'],
    ['חַיָּיב', 'ˈxajɔv'],
    ['אָבִיו', 'ˈɔviv'],
    ['לָאו', 'lɔv'],
    ['גּוֹי', 'gɔj'],
  ])('tells the consonants vav and yod from vowel letters in %s', (word, expected) => {
    expect(transcribeText(word)).toBe(expected);
  });

  it('sounds a furtive patach before a final he with mappiq', () => {
    expect(transcribeText('גָּבוֹהַּ')).toBe('gɔˈvɔjah');
  });

  it.each([
    ['הִוא', 'hi'],
    ['יִשָּׂשכָר', 'jiˈsɔxɔr'],
    ['יְרוּשָׁלַ\u034Fִם', 'jəruʃɔˈlajim'],
  ])('follows the perpetual qere of %s', (word, expected) => {
    expect(transcribeText(word)).toBe(expected);
  });

  it.each(['\u05D1\u05BC\u05B8\u05D0', '\u05D1\u05B8\u05BC\u05D0', '\uFB31\u05B8\u0596\u05D0'])(
    'reads the marks of %s in any order and encoding',
    (word) => {
      expect(transcribeText(word)).toBe('bɔ');
    },
  );

  it.each([
    ['משֶׁה', 'ˈmɔjʃɛ'],
    ['וַיּאמֶר', 'vaˈjɔjmɛr'],
    ['הַחֲמור', 'haxaˈmɔjr'],
  ])('restores the holam that an edition omits from %s', (word, expected) => {
    expect(transcribeText(word)).toBe(expected);
  });
});

describe('a Divine Name', () => {
  it.each([
    ['יְהֹוָה', 'haˈʃejm'],
    ['יהוה', 'haˈʃejm'],
    ['יְיָ', 'haˈʃejm'],
    ['אֲדֹנָי', 'haˈʃejm'],
    ['לַיהֹוָה', 'lahaˈʃejm'],
    ['דַיְיָ', 'dahaˈʃejm'],
    ['אֱלֹהִים', 'ɛˈlɔjkim'],
    ['אלהים', 'ɛˈlɔjkim'],
    ['וֵאלֹהֵי', 'vejˈlɔjkej'],
    ['אֱלֹהֵינוּ', 'ɛlɔjˈkejnu'],
    ['אֱלוֹהַּ', 'ɛˈlɔjka'],
    ['הָאֵל', 'hɔˈkejl'],
    ['יָהּ', 'kɔh'],
    ['אֵל שַׁדַּי', 'kejl ˈʃakaj'],
    ['יְהֹוָה צְבָאוֹת', 'haˈʃejm tsəˈvɔkɔjs'],
    ['אֶהְיֶה אֲשֶׁר אֶהְיֶה', 'ˈɛkjɛ aˈʃɛr ˈɛkjɛ'],
    ['בָּרוּךְ אַתָּה ה׳', 'ˈbɔrux ˈatɔ haˈʃejm'],
    ['ד׳ אֶחָד', 'haˈʃejm ˈɛxɔd'],
  ])('is substituted in %s', (text, expected) => {
    expect(transcribeText(text)).toBe(expected);
  });

  it('is Elokim where it has a hiriq, as in Genesis 15:2', () => {
    expect(transcribeText('אֲדֹנָ֤י יֱהֹוִה֙')).toBe('haˈʃejm ɛˈlɔjkim');
  });

  it.each([
    ['אֶל', 'ɛl'],
    ['אֲדֹנִי', 'aˈdɔjni'],
    ['אֱלֹהִים אֲחֵרִים', 'ɛˈlɔjhim aˈxejrim'],
    ['אֵלֶּה', 'ˈejlɛ'],
    ['שָׁאֵל', 'ˈʃɔejl'],
    ['לֵיהּ', 'lejh'],
    ['שָׂרֵי צְבָאוֹת', 'ˈsɔrej tsəˈvɔɔjs'],
    ['אֶהְיֶה עִמָּךְ', 'ˈɛhjɛ ˈimɔx'],
  ])('is not found in the ordinary words %s', (text, expected) => {
    expect(transcribeText(text)).toBe(expected);
  });
});

describe('an abbreviation', () => {
  it.each(['אע״פ', 'אע"פ', "אע''פ"])('is expanded when written %s', (text) => {
    expect(transcribeText(text)).toBe('af al pi');
  });

  it.each([
    ['וכו׳', 'vəˈxulej'],
    ['דר׳', 'dəˈrabi'],
    ['להרמב״ם', 'ləhaˈrambam'],
  ])('keeps the prefix of %s', (text, expected) => {
    expect(transcribeText(text)).toBe(expected);
  });

  it.each([
    ['רש״י', 'ˈraʃi'],
    ['רַלְבַּ״ג', 'ˈralbag'],
  ])('is said as a word if it is the acronym %s', (text, expected) => {
    expect(transcribeText(text)).toBe(expected);
  });

  it('is spelled if it is unknown', () => {
    expect(transcribeText('אב״ג')).toBe('ˈalɛf bejs giml');
  });

  it('is not found in a quotation that follows a prefix', () => {
    expect(transcribeText('דְּ״אָמַר״')).toBe('dəˈɔmar');
  });
});

describe('a number', () => {
  it.each([
    ['דַּף כ״ג', 'daf xɔf giml'],
    ['סִימָן ט״ז', 'ˈsimɔn tɛs ˈzajin'],
    ['סִימָן קכח', 'ˈsimɔn kuf xɔf xɛs'],
    ['(לא)', 'ˈlamɛd ˈalɛf'],
    ['פֶּרֶק ה׳', 'ˈpɛrɛk hej'],
    ['ה׳ אַמּוֹת', 'hej ˈamɔjs'],
    ['בג׳ יָמִים', 'bəˈgiml ˈjɔmim'],
  ])('is said as letter names in %s', (text, expected) => {
    expect(transcribeText(text)).toBe(expected);
  });

  it.each([
    ['0', 'ˈɛfɛs'],
    ['12', 'ʃtejm ˈɛsrej'],
    ['245', 'mɔˈsajim arˈbɔim vəˈxɔmejʃ'],
    ['3,000', 'ʃəˈlɔjʃɛs aˈlɔfim'],
    ['07', 'ˈɛfɛs ˈʃɛva'],
  ])('is said in Hebrew when written %s', (text, expected) => {
    expect(transcribeText(text)).toBe(expected);
  });
});

describe('an unpointed word', () => {
  it('is read correctly if it is common', () => {
    expect(transcribeText('ולא')).toBe('vəˈlɔj');
  });

  it('is otherwise guessed from its vowel letters', () => {
    expect(transcribeText('שופטים')).toBe('ʃɔjˈfatim');
  });
});

describe('Yiddish', () => {
  it.each([
    ['אין אָנהײב', 'in ˈɔnhejb'],
    ['װאָס', 'vɔs'],
    ['אײַערע אױגן', 'ˈajərə ɔjgn'],
    ['געקומען', 'gəˈkumən'],
    ['ייִדיש', 'ˈjidiʃ'],
    ['יאָר', 'jɔr'],
    ['אַ בוך', 'a bux'],
  ])('reads the vowel letters of %s', (text, expected) => {
    expect(transcribeText(text, 'litvish', 'yi')).toBe(expected);
  });

  it('reads a word in Hebrew spelling as Hebrew', () => {
    expect(transcribeText('פֿון מִצרַיִם', 'litvish', 'yi')).toBe('fun mitsˈrajim');
  });

  it('follows the accent', () => {
    expect(transcribeText('און זײ', 'chassidish', 'yi')).toBe('in zaj');
  });
});
