import { listLeafTexts, listLeaves, type BookNode, type Corpus } from '../corpus/Corpus';
import { measureShape, type Shape } from '../corpus/jaggedText';
import { ProviderError } from '../ProviderError';

interface LeafShape {
  section: string | undefined;
  heTitle: string;
  title: string;
  length: number;
  chapters: Shape;
  book: string;
  heBook: string;
}

/** Builds the body of `/api/shape/{title}`, where `title` is a book or a category path. */
export function listShapes(corpus: Corpus, title: string, includesDependents: boolean): object[] {
  const book = corpus.findBook(title);
  if (book) return [describeBook(corpus.getRoot(book))];

  const categoryBooks = corpus.books.filter(
    ({ entry }) =>
      `${entry.categories.join('/')}/`.startsWith(`${title}/`) && (includesDependents || !entry.dependence),
  );
  if (categoryBooks.length === 0) throw new ProviderError(`No index or category found to match ${title}`);
  return categoryBooks.map((categoryBook) => describeBook(corpus.getRoot(categoryBook)));
}

function describeBook(root: BookNode): object {
  if (!root.schema.nodes) return describeLeaf(root);
  const leaves = listLeaves(root).map(describeLeaf);
  return {
    isComplex: true,
    section: root.book.record.categories.at(-1),
    length: leaves.reduce((total, leaf) => total + leaf.length, 0),
    chapters: leaves,
    book: root.book.entry.title,
    heBook: root.book.entry.heTitle,
  };
}

function describeLeaf(leaf: BookNode): LeafShape {
  const chapters = measureShape(listLeafTexts(leaf), leaf.depth);
  return {
    section: leaf.book.record.categories.at(-1),
    heTitle: leaf.fullTitle.he,
    title: leaf.fullTitle.en,
    length: Array.isArray(chapters) ? chapters.length : 1,
    chapters,
    book: leaf.book.entry.title,
    heBook: leaf.book.entry.heTitle,
  };
}
