import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Slot } from '@/domain/cycles/cycle';
import type { CatalogEntry } from '@/domain/library/catalog';
import type { LicenseKind } from '@/domain/licenses';
import type { ReaderTarget } from '@/domain/reader/position';

export type RouteParams = {
  Library: undefined;
  Category: { categoryId: string };
  BookDetail: { bookId: string };
  Reader: { target: ReaderTarget };
  Settings: undefined;
  Appearance: undefined;
  Typeface: undefined;
  Language: undefined;
  About: undefined;
  License: { kind: LicenseKind; license: string };
  Cycles: undefined;
  /** `bookId` is the open book, whose commentators the picker lists first. */
  CycleEditor: { slot: Slot; bookId?: string };
  LayerPicker: { slot: Slot; bookId?: string };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

type Navigation = Pick<ScreenProps<keyof RouteParams>['navigation'], 'navigate' | 'push'>;

export function openCatalogEntry(navigation: Navigation, entry: CatalogEntry): void {
  if (entry.kind === 'book') {
    navigation.navigate('BookDetail', { bookId: entry.book.id });
  } else {
    navigation.push('Category', { categoryId: entry.category.id });
  }
}

/** Returns to the Reader if it is already in the stack, so that there is never more than one. */
export function openReader(navigation: Navigation, target: ReaderTarget): void {
  navigation.navigate('Reader', { target: { ...target } }, { pop: true });
}
