import type { IndexRecord, SchemaNode } from '@/dev/provider/corpus/types';

export interface SampleBook {
  title: string;
  heTitle: string;
  categories: string[];
  description?: { en: string; he: string };
  /** Other spellings of `title`. */
  variants?: string[];
  schema: SchemaNode;
  altStructs?: IndexRecord['alt_structs'];
  /** Name of the book's file in the morphhb package, for a book of the Bible. */
  osisId?: string;
  commentary?: {
    dependence: 'Commentary' | 'Targum';
    nameEn: string;
    nameHe: string;
    baseTitle: string;
    /** Absent when only links place the comments. */
    mapping?: 'many_to_one' | 'many_to_one_default_only' | 'one_to_one';
  };
}
