import type { CatalogBook, IndexRecord, ReadCorpusFile, SchemaNode, Title } from './types';

/** Current titles of the books whose 2015 record has another title. */
const RENAMED_TITLES: Record<string, string> = {
  "Be'er Hetev on Shulchan Arukh, Orach Chayyim": "Ba'er Hetev on Shulchan Arukh, Orach Chayim",
};

/** Books for which the corpus has a tree of node titles in place of an index record. */
const TITLE_TREE_PATHS: Record<string, string> = {
  'Weekday Siddur Chabad': 'catalog/weekday_siddur_chabad_schema.json',
};

const PARAGRAPH_LEAF: SchemaNode = {
  nodeType: 'JaggedArrayNode',
  depth: 1,
  addressTypes: ['Integer'],
  sectionNames: ['Paragraph'],
};

interface TitleTree {
  enTitle: string;
  heTitle: string;
  nodes?: TitleTree[];
}

export function parseJsonLines<Row>(content: string): Row[] {
  return content
    .split('\n')
    .filter((line) => line !== '')
    .map((line) => JSON.parse(line) as Row);
}

export function buildPrimaryTitles(english: string, hebrew: string): Title[] {
  return [
    { lang: 'en', text: english, primary: true },
    { lang: 'he', text: hebrew, primary: true },
  ];
}

/** Returns an index record for every one of `books`, keyed by title, from the best source that has one. */
export function loadIndexRecords(readFile: ReadCorpusFile, books: CatalogBook[]): Map<string, IndexRecord> {
  const currentRecords = new Map<string, IndexRecord>();
  const rows = parseJsonLines<IndexRecord & { _id?: unknown }>(readFile('catalog/index_records.jsonl'));
  for (const row of rows) {
    delete row._id;
    currentRecords.set(row.title, row);
  }

  const oldSchemas = new Map<string, SchemaNode>();
  for (const row of parseJsonLines<IndexRecord>(readFile('catalog/index_records_2015.jsonl'))) {
    oldSchemas.set(RENAMED_TITLES[row.title] ?? row.title, row.schema);
  }

  function findSchema(book: CatalogBook): SchemaNode {
    const treePath = TITLE_TREE_PATHS[book.title];
    if (treePath) return convertTitleTree((JSON.parse(readFile(treePath)) as { schema: TitleTree }).schema);
    const schema = oldSchemas.get(book.title) ?? inferSchema(book);
    const hasGainedIntroduction = !schema.nodes && book.firstSection === `${book.title}, Introduction`;
    return hasGainedIntroduction ? addIntroduction(schema) : schema;
  }

  return new Map(
    books.map((book) => [book.title, currentRecords.get(book.title) ?? buildRecord(book, findSchema(book))]),
  );
}

/** Combines `schema` with the catalogue's current titles, categories and commentary fields. */
function buildRecord(book: CatalogBook, schema: SchemaNode): IndexRecord {
  const variants = (schema.titles ?? [])
    .filter(({ text }) => text !== book.title && text !== book.heTitle)
    .map(({ lang, text }) => ({ lang, text }));
  const { nodeType, nodes, depth, addressTypes, sectionNames, lengths } = schema;
  const titles = [...buildPrimaryTitles(book.title, book.heTitle), ...variants];
  return {
    title: book.title,
    categories: book.categories,
    schema: { nodeType, nodes, depth, addressTypes, sectionNames, lengths, titles, key: book.title },
    dependence: book.dependence,
    collective_title: book.collectiveTitle,
    base_text_titles: book.base_text_titles,
    base_text_mapping: book.base_text_mapping,
  };
}

function convertTitleTree(tree: TitleTree): SchemaNode {
  const names = { key: tree.enTitle, titles: buildPrimaryTitles(tree.enTitle, tree.heTitle) };
  if (tree.nodes) return { ...names, nodes: tree.nodes.map(convertTitleTree) };
  return { ...names, ...PARAGRAPH_LEAF };
}

/** Makes the simple `schema` the default node of a book that starts with an introduction. */
function addIntroduction({
  titles,
  nodeType,
  depth,
  addressTypes,
  sectionNames,
  lengths,
}: SchemaNode): SchemaNode {
  return {
    titles,
    nodes: [
      { ...PARAGRAPH_LEAF, key: 'Introduction', sharedTitle: 'Introduction' },
      { nodeType, depth, addressTypes, sectionNames, lengths, key: 'default', default: true },
    ],
  };
}

/** Derives a simple schema from the address of the book's first section. */
function inferSchema(book: CatalogBook): SchemaNode {
  const address = /\s(\d+[ab]?(?::\d+)*)$/.exec(book.firstSection ?? '')?.[1] ?? '1';
  const addressTypes = address.split(':').map((part) => (/[ab]$/.test(part) ? 'Talmud' : 'Integer'));
  return {
    nodeType: 'JaggedArrayNode',
    depth: addressTypes.length + 1,
    addressTypes: [...addressTypes, 'Integer'],
    sectionNames: [...addressTypes.map((type) => (type === 'Talmud' ? 'Daf' : 'Chapter')), 'Paragraph'],
  };
}
