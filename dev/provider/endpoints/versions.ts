import { listLeaves, type BookNode, type Corpus } from '../corpus/Corpus';
import { hasText, listAddresses, sliceRange } from '../corpus/jaggedText';
import type { Version } from '../corpus/versions';
import { buildRef, formatRef, parseRef, type Ref } from '../refs';

/** Returns the versions that have text at `ref`, highest priority first. */
export function listVersionsAt({ node, start, end }: Ref): Version[] {
  return node.book.versions.filter((version) =>
    listLeaves(node).some((leaf) => hasText(sliceRange(version.getLeafText(leaf.path), start, end))),
  );
}

export function findFirstSectionRef(version: Version, node: BookNode): string | undefined {
  for (const leaf of listLeaves(node)) {
    const [address] = listAddresses([version.getLeafText(leaf.path)], leaf.depth - 1);
    if (address) return formatRef(buildRef(leaf, address));
  }
  return undefined;
}

/** Builds the body of `/api/texts/versions/{ref}`. */
export function describeVersions(corpus: Corpus, input: string): object[] {
  const book = corpus.findBook(input);
  const ref = book ? buildRef(corpus.getRoot(book), []) : parseRef(corpus, input);
  return listVersionsAt(ref).map((version) => ({
    ...version.metadata,
    title: ref.node.book.entry.title,
    firstSectionRef: findFirstSectionRef(version, ref.node),
  }));
}
