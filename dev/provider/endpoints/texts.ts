import { listLeafTexts, listLeaves, listTitleVariants, type Corpus } from '../corpus/Corpus';
import { compareAddresses, getElement, sliceRange } from '../corpus/jaggedText';
import type { Version } from '../corpus/versions';
import { ProviderError, rejectUnsupportedValue } from '../ProviderError';
import { buildRef, formatAddress, formatRef, getSectionRef, listSubrefs, parseRef, type Ref } from '../refs';
import { findFirstSectionRef, listVersionsAt } from './versions';

const RETURN_FORMATS = ['default', 'wrap_all_entities', 'text_only', 'strip_only_footnotes'];

interface TextQuery {
  selectors: string[];
  returnFormat: string | undefined;
  fillInMissingSegments: string | undefined;
}

/** Builds the body of `/api/v3/texts/{ref}`. */
export function describeText(corpus: Corpus, input: string, query: TextQuery): object {
  const ref = parseTextRef(corpus, input);
  if (!RETURN_FORMATS.includes(query.returnFormat ?? 'default')) {
    throw new ProviderError(
      `return_format should be one of those formats: ${RETURN_FORMATS.join(', ')}.`,
      400,
    );
  }
  rejectUnsupportedValue('return_format', query.returnFormat, 'default');
  rejectUnsupportedValue('fill_in_missing_segments', query.fillInMissingSegments, '0');

  const availableVersions = listVersionsAt(ref);
  if (availableVersions.length === 0) throw new ProviderError(`We have no text for ${formatRef(ref)}.`, 404);
  if (ref.node.schema.nodes) {
    throw new ProviderError(
      `Can not get text at this level (${formatRef(ref)}), please provide a more precise reference`,
      400,
    );
  }

  const selectedVersions = new Set<Version>();
  const warnings: object[] = [];
  for (const selector of query.selectors) {
    const matches = selectVersions(availableVersions, selector);
    for (const version of matches) selectedVersions.add(version);
    if (matches.length === 0) warnings.push({ [selector]: buildWarning(selector, ref, availableVersions) });
  }

  const isWholeBook = formatRef(ref) === ref.node.book.entry.title;
  return {
    versions: [...selectedVersions].map((version) => ({
      ...version.metadata,
      text: sliceRange(version.getLeafText(ref.node.path), ref.start, ref.end),
      firstSectionRef: isWholeBook ? findFirstSectionRef(version, ref.node) : undefined,
    })),
    available_versions: availableVersions.map(({ metadata }) => ({
      ...metadata,
      title: ref.node.book.entry.title,
    })),
    ...describeRef(ref),
    ...findAdjacentSections(corpus, ref),
    ...describeNode(ref),
    warnings,
  };
}

function parseTextRef(corpus: Corpus, input: string): Ref {
  try {
    return parseRef(corpus, input);
  } catch (error) {
    throw error instanceof ProviderError ? new ProviderError(error.message, 404) : error;
  }
}

/** `selector` is `language`, `language|versionTitle` or `language|all`. */
function selectVersions(versions: Version[], selector: string): Version[] {
  const [language = '', title] = selector.split('|');
  const candidates = versions.filter(({ metadata }) => {
    if (language === 'primary') return metadata.isPrimary;
    if (language === 'source') return metadata.isSource;
    if (language === 'translation') return !metadata.isSource;
    return metadata.languageFamilyName === language.toLowerCase();
  });
  if (!title) return candidates.slice(0, 1);
  if (title === 'all') return candidates;
  return candidates.filter(({ metadata }) => metadata.versionTitle === title.replaceAll('_', ' '));
}

function buildWarning(selector: string, ref: Ref, availableVersions: Version[]): object {
  const [language, title] = selector.split('|');
  const refText = formatRef(ref);
  if (language === 'source') {
    return { warning_code: 103, message: `We do not have the source text for ${refText}` };
  }
  if (language === 'translation') {
    return { warning_code: 104, message: `We do not have a translation for ${refText}` };
  }
  if (title && title !== 'all') {
    return {
      warning_code: 101,
      message: `We do not have version named ${title} with language ${language} for ${refText}`,
    };
  }
  const families = new Set(availableVersions.map(({ metadata }) => `'${metadata.languageFamilyName}'`));
  return {
    warning_code: 102,
    message: `We do not have the language you asked for ${refText}. Available languages are [${[...families].sort().join(', ')}]`,
  };
}

function describeRef(ref: Ref): object {
  const { node, start, end } = ref;
  const section = getSectionRef(ref);
  const isSpanning = compareAddresses(section.start, section.end) !== 0;
  const isAboveSection = start.length < node.depth - 1;
  const [firstSection = ref] = isAboveSection ? listSubrefs(ref, node.depth - 1) : [];
  return {
    ref: formatRef(ref),
    heRef: formatRef(ref, 'he'),
    sections: formatAddress(node, start),
    toSections: formatAddress(node, end),
    sectionRef: formatRef(section),
    heSectionRef: formatRef(section, 'he'),
    firstAvailableSectionRef: formatRef(firstSection),
    isSpanning,
    spanningRefs: isSpanning ? splitSpanningRef(ref).map((part) => formatRef(part)) : undefined,
    title: formatRef(section),
  };
}

/** Splits `ref` into one ref for each section that it covers. */
function splitSpanningRef(ref: Ref): Ref[] {
  const { node, start, end } = ref;
  const sections = listSubrefs(ref, getSectionRef(ref).start.length);
  if (start.length < node.depth) return sections;
  return sections.map((section) => {
    if (compareAddresses(section.start, end) === 0) return { node, start: [...section.start, 1], end };
    if (compareAddresses(section.start, start) !== 0) return section;
    const lengths = listLeafTexts(node).map((text) => getElement(text, section.start)?.length ?? 0);
    return { node, start, end: [...section.start, Math.max(...lengths)] };
  });
}

function findAdjacentSections(corpus: Corpus, ref: Ref): { next: string | null; prev: string | null } {
  const leaves = listLeaves(corpus.getRoot(ref.node.book));
  const sections = leaves.flatMap((leaf) => listSubrefs(buildRef(leaf, []), leaf.depth - 1));
  const compareTo = (section: Ref, address: number[]): number =>
    leaves.indexOf(section.node) - leaves.indexOf(ref.node) || compareAddresses(section.start, address);
  const next = sections.find((section) => compareTo(section, ref.end) > 0);
  const previous = sections.findLast((section) => compareTo(section, ref.start) < 0);
  return { next: next ? formatRef(next) : null, prev: previous ? formatRef(previous) : null };
}

function describeNode({ node }: Ref): object {
  const { entry, record } = node.book;
  return {
    book: node.fullTitle.en,
    heTitle: node.fullTitle.he,
    primary_category: entry.primary_category,
    type: entry.primary_category,
    indexTitle: entry.title,
    heIndexTitle: entry.heTitle,
    categories: record.categories,
    isComplex: record.schema.nodes !== undefined,
    isDependant: entry.dependence !== undefined,
    order: record.order ?? '',
    collectiveTitle: entry.collectiveTitle ?? '',
    heCollectiveTitle: entry.heCollectiveTitle ?? '',
    alts: [],
    lengths: node.schema.lengths,
    length: node.schema.lengths?.[0],
    textDepth: node.depth,
    sectionNames: node.schema.sectionNames,
    addressTypes: node.schema.addressTypes,
    titleVariants: listTitleVariants(node.titles, 'en'),
    heTitleVariants: listTitleVariants(node.titles, 'he'),
    index_offsets_by_depth: {},
  };
}
