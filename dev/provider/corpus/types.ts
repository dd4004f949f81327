/** Reads one file of the corpus layout, by its path relative to the corpus root. */
export type ReadCorpusFile = (path: string) => string;

export type Language = 'en' | 'he';

/** Nested arrays of HTML segments, 0-based. */
export type JaggedText = string | JaggedText[];

/** The text of a version: arrays for a simple book, objects keyed by English node title for a complex one. */
export type VersionText = JaggedText | { [nodeTitle: string]: VersionText };

export interface ManifestText {
  kind: 'text';
  path: string;
  title: string;
  language: Language;
  actual_language: string;
  version_title: string;
  license: string | null;
  merged_from?: string[];
}

export type ManifestEntry = ManifestText | { kind: 'toc' | 'index' | 'calendar' | 'links' | 'recorded' };

export interface CatalogBook {
  title: string;
  heTitle: string;
  categories: string[];
  primary_category: string;
  enShortDesc: string;
  heShortDesc: string;
  firstSection?: string;
  corpus?: string;
  dependence?: string;
  collectiveTitle?: string;
  heCollectiveTitle?: string;
  base_text_titles?: string[];
  base_text_mapping?: string | null;
}

export interface CatalogCategory {
  category: string;
  heCategory: string;
  contents?: CatalogEntry[];
}

export type CatalogEntry = CatalogBook | CatalogCategory;

export interface Title {
  lang: Language;
  text: string;
  primary?: boolean;
}

export interface Term {
  name: string;
  titles: Title[];
}

/** A node of an index record's `schema` or of one of its `alt_structs`. */
export interface SchemaNode {
  nodeType?: string;
  key?: string;
  titles?: Title[];
  sharedTitle?: string;
  default?: boolean;
  nodes?: SchemaNode[];
  depth?: number;
  addressTypes?: string[];
  sectionNames?: string[];
  lengths?: number[];
  wholeRef?: string;
}

export interface IndexRecord {
  title: string;
  categories: string[];
  schema: SchemaNode;
  alt_structs?: Record<string, { nodes?: SchemaNode[] }>;
  order?: number[];
  compDate?: number[];
  dependence?: string;
  collective_title?: string;
  base_text_titles?: string[];
  base_text_mapping?: string | null;
}
