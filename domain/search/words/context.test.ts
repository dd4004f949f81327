import { buildContext } from './context';

const ALPHABET = 'a b c d e f g h i j k l m n o p q r s t u v w x y z.';

/** Returns the context with each bold span between asterisks. */
function formatContext(text, query) {
  const context = buildContext({ language: 'en', text, spans: [] }, query);
  return context.spans.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}*${result.slice(start, end)}*${result.slice(end)}`,
    context.text,
  );
}

it.each([
  ['keeps a short text whole', '(Let there be light.)', [['light']], '(Let there be *light*.)'],
  ['shortens a long text on both sides', ALPHABET, [['j', 'k']], '…f g h i *j* *k* l m n o p q r s…'],
  ['joins the excerpts of distant words', ALPHABET, [['z'], ['a']], '*a* b c d e f g h i… v w x y *z*.'],
  ['merges the excerpts of close words', ALPHABET, [['a'], ['c']], '*a* b *c* d e f g h i j k…'],
  ['marks every occurrence in the excerpt', 'day by day', [['day']], '*day* by *day*'],
  ['marks a word of a phrase only within the phrase', 'day by day', [['by', 'day']], 'day *by* *day*'],
  ['marks a word with its prefix and vowels', 'אֶת־הָא֖וֹר׃', [['אור']], 'אֶת־*הָא֖וֹר*׃'],
])('%s', (_behavior, text, query, expectedContext) => {
  expect(formatContext(text, query)).toBe(expectedContext);
});

it('returns undefined if one phrase is absent', () => {
  expect(buildContext({ language: 'en', text: 'day', spans: [] }, [['day'], ['night']])).toBeUndefined();
});
