import { buildPrimaryTitles } from '@/dev/provider/corpus/indexRecords';
import type { SchemaNode } from '@/dev/provider/corpus/types';

/** Each section name of the sample library, with its address type and Hebrew name. */
export const SECTION_NAMES = {
  Chapter: { addressType: 'Perek', hebrew: 'פרק' },
  Verse: { addressType: 'Pasuk', hebrew: 'פסוק' },
  Mishnah: { addressType: 'Mishnah', hebrew: 'משנה' },
  Daf: { addressType: 'Talmud', hebrew: 'דף' },
  Line: { addressType: 'Integer', hebrew: 'שורה' },
  Siman: { addressType: 'Siman', hebrew: 'סימן' },
  Seif: { addressType: 'Seif', hebrew: 'סעיף' },
  'Seif Katan': { addressType: 'Integer', hebrew: 'סעיף קטן' },
  Comment: { addressType: 'Integer', hebrew: 'פירוש' },
  Paragraph: { addressType: 'Integer', hebrew: 'פסקה' },
};

export function buildLeaf(...sectionNames: (keyof typeof SECTION_NAMES)[]): SchemaNode {
  return {
    nodeType: 'JaggedArrayNode',
    depth: sectionNames.length,
    addressTypes: sectionNames.map((name) => SECTION_NAMES[name].addressType),
    sectionNames,
  };
}

/** Builds a branch over `nodes`, or a leaf of paragraphs when there are none. */
export function buildNamedNode(english: string, hebrew: string, nodes?: SchemaNode[]): SchemaNode {
  const structure = nodes ? { nodes } : buildLeaf('Paragraph');
  return { ...structure, key: english, titles: buildPrimaryTitles(english, hebrew) };
}

/** Builds an alternate structure of `bookTitle` from rows of English title, Hebrew title and address range. */
export function buildAltStruct(bookTitle: string, rows: [string, string, string][]): { nodes: SchemaNode[] } {
  return {
    nodes: rows.map(([english, hebrew, range]) => ({
      nodeType: 'ArrayMapNode',
      depth: 0,
      wholeRef: `${bookTitle} ${range}`,
      titles: buildPrimaryTitles(english, hebrew),
    })),
  };
}
