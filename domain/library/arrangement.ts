import { z } from 'zod';

import { listCategoryPath, ROOT_CATEGORY_ID } from './catalog';
import { getSectionBookId } from './contents';
import type { Book, BookContents, Catalog, SectionSummary } from './types';

export const libraryEditSchema = z.object({
  targetKind: z.enum(['category', 'book', 'section']),
  targetId: z.string(),
  action: z.enum(['remove', 'rename', 'move']),
  /**
   * For `rename`, the name. For `move`, the destination category of a category or book, or the section
   * that a section follows; `null` is the top level, or the start of the book.
   */
  value: z.string().nullable(),
});

export type LibraryEdit = z.infer<typeof libraryEditSchema>;
export type EditTarget = Pick<LibraryEdit, 'targetKind' | 'targetId'>;

/** Sorts a moved item after the provider's own, in the order of the moves. */
const MOVED_ORDER_OFFSET = 1_000_000;

export interface SectionNames {
  ref: string;
  refHe: string;
}

/** True if `destinationId` exists and, for a category, is neither that category nor inside it. */
export function canMoveTo(catalog: Catalog, target: EditTarget, destinationId: string | null): boolean {
  const path = listCategoryPath(catalog, destinationId);
  if (destinationId !== null && path.length === 0) return false;
  return target.targetKind !== 'category' || !path.some(({ id }) => id === target.targetId);
}

function replaceById<Item extends { id: string }>(items: Item[], id: string, changes: Partial<Item>): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

function applyCatalogEdit(catalog: Catalog, edit: LibraryEdit, editIndex: number): Catalog {
  const { targetKind, targetId, action, value } = edit;
  const titles = action === 'rename' && value ? { titleEn: value, titleHe: value } : undefined;
  const isMove = action === 'move' && canMoveTo(catalog, edit, value);
  if (!titles && !isMove) return catalog;
  const order = MOVED_ORDER_OFFSET + editIndex;
  return targetKind === 'category'
    ? {
        ...catalog,
        categories: replaceById(catalog.categories, targetId, titles ?? { parentId: value, order }),
      }
    : {
        ...catalog,
        books: replaceById(
          catalog.books,
          targetId,
          titles ?? { categoryId: value ?? ROOT_CATEGORY_ID, order },
        ),
      };
}

export function listRemovedIds(
  edits: readonly LibraryEdit[],
  targetKind: LibraryEdit['targetKind'],
): Set<string> {
  return new Set(
    edits
      .filter((edit) => edit.action === 'remove' && edit.targetKind === targetKind)
      .map((edit) => edit.targetId),
  );
}

/** Replays `edits` over the provider's catalogue. An edit whose target or destination is gone has no effect. */
export function arrangeCatalog(providerCatalog: Catalog, edits: readonly LibraryEdit[]): Catalog {
  const catalogEdits = edits.filter((edit) => edit.targetKind !== 'section');
  if (catalogEdits.length === 0) return providerCatalog;
  let catalog = providerCatalog;
  for (const [editIndex, edit] of catalogEdits.entries())
    catalog = applyCatalogEdit(catalog, edit, editIndex);

  const removedBookIds = listRemovedIds(edits, 'book');
  const removedCategoryIds = listRemovedIds(edits, 'category');
  // A Set's iterator also visits what is added meanwhile, so this reaches every descendant.
  for (const removedId of removedCategoryIds) {
    for (const { id, parentId } of catalog.categories) if (parentId === removedId) removedCategoryIds.add(id);
  }
  return {
    ...catalog,
    categories: catalog.categories.filter(({ id }) => !removedCategoryIds.has(id)),
    books: catalog.books.filter(
      ({ id, categoryId }) => !removedBookIds.has(id) && !removedCategoryIds.has(categoryId),
    ),
  };
}

export function findName(
  edits: readonly LibraryEdit[],
  targetKind: LibraryEdit['targetKind'],
  targetId: string,
): string | undefined {
  const renames = edits.filter(
    (edit) => edit.action === 'rename' && edit.targetKind === targetKind && edit.targetId === targetId,
  );
  return renames.at(-1)?.value ?? undefined;
}

/** Returns a section's references with the user's names for it and for `providerBook`. */
export function renameRefs(
  edits: readonly LibraryEdit[],
  providerBook: Book,
  sectionId: string,
  { ref, refHe }: SectionNames,
): SectionNames {
  const bookName = findName(edits, 'book', providerBook.id);
  const sectionName = findName(edits, 'section', sectionId);
  function renameRef(providerRef: string, providerTitle: string): string {
    const title = bookName ?? providerTitle;
    if (sectionName) return `${title}, ${sectionName}`;
    return providerRef.startsWith(providerTitle)
      ? title + providerRef.slice(providerTitle.length)
      : providerRef;
  }
  return { ref: renameRef(ref, providerBook.titleEn), refHe: renameRef(refHe, providerBook.titleHe) };
}

/** Puts a section after `predecessorId`, or first, and into the group of its new neighbour. */
function moveSection(
  sections: SectionSummary[],
  sectionId: string,
  predecessorId: string | null,
): SectionSummary[] {
  const section = sections.find(({ id }) => id === sectionId);
  const others = sections.filter(({ id }) => id !== sectionId);
  const predecessorIndex = others.findIndex(({ id }) => id === predecessorId);
  const neighbor = others[predecessorId === null ? 0 : predecessorIndex];
  if (!section || !neighbor) return sections;
  others.splice(predecessorIndex + 1, 0, { ...section, level1: neighbor.level1 });
  return others;
}

/** The section `openSectionId` is listed even if it was removed, as when a bookmark opens it, so that it has neighbours. */
export function arrangeContents(
  providerContents: BookContents,
  allEdits: readonly LibraryEdit[],
  openSectionId?: string,
): BookContents {
  const { book } = providerContents;
  const edits = allEdits.filter(
    ({ targetKind, targetId }) => targetKind !== 'category' && getSectionBookId(targetId) === book.id,
  );
  if (edits.length === 0) return providerContents;
  let sections = providerContents.sections;
  for (const { targetKind, targetId, action, value } of edits) {
    if (targetKind === 'section' && action === 'move') sections = moveSection(sections, targetId, value);
  }
  const removedIds = listRemovedIds(edits, 'section');
  const bookName = findName(edits, 'book', book.id);
  return {
    ...providerContents,
    book: bookName ? { ...book, titleEn: bookName, titleHe: bookName } : book,
    sections: sections
      .filter(({ id }) => id === openSectionId || !removedIds.has(id))
      .map((section) => {
        const name = findName(edits, 'section', section.id);
        return {
          ...section,
          ...renameRefs(edits, book, section.id, section),
          ...(name && { labelEn: name, labelHe: name }),
        };
      }),
  };
}
