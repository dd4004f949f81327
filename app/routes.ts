import { CommonActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MenuItem } from '@/components/arrangement/menuItem';
import type { Slot } from '@/domain/cycles/cycle';
import type { AppCommand } from '@/domain/keys/keyBinding';
import type { CatalogEntry } from '@/domain/library/catalog';
import type { SectionSummary } from '@/domain/library/types';
import type { LicenseKind } from '@/domain/licenses';
import type { BookmarkLocation } from '@/domain/reader/bookmark';
import type { ReaderTarget, UnsavedPosition } from '@/domain/reader/position';
import type { Portion } from '@/domain/schedules/types';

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
  Search: { bookId: string } | undefined;
  Daily: undefined;
  DailySettings: undefined;
  Portion: { portion: Portion };
  PrayerBook: { path: string[] };

  Bookmark: { location: BookmarkLocation };
  Storage: undefined;
  Backup: undefined;
  Restored: undefined;
  History: undefined;
  ItemMenu: { item: MenuItem };
  Rename: { item: MenuItem };
  Move: { item: MenuItem };
  ArrangeSections: { bookId: string };
  RestoreArrangement: undefined;
  SendScan: { scanId: string };
  ScanBlock: { pageId: number; blockId: number };
  ScanReview: { scanId: string };
  Capture: { scanId: string; retakePageId?: number };
  AddScan: { scanId: string } | undefined;

  SpeechSettings: undefined;
  VoiceLicense: undefined;
  Listening: undefined;

  Braille: undefined;
  DisplaySetup: undefined;
  Shortcuts: { invalidLink: string } | undefined;
  Keys: undefined;
  KeyCapture: { command: AppCommand };
  ReaderMenu: { position: UnsavedPosition };
  GoToParagraph: { position: UnsavedPosition };
  Export: { bookId: string; sectionId?: string; slot?: Slot };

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
export function openReader(navigation: Pick<Navigation, 'navigate'>, target: ReaderTarget): void {
  navigation.navigate('Reader', { target: { ...target } }, { pop: true });
}

export function openEntryMenu(navigation: Navigation, entry: CatalogEntry): void {
  const targetId = entry.kind === 'book' ? entry.book.id : entry.category.id;
  navigation.navigate('ItemMenu', { item: { targetKind: entry.kind, targetId } });
}

export function openSectionMenu(navigation: Navigation, { id, bookId }: SectionSummary): void {
  navigation.navigate('ItemMenu', { item: { targetKind: 'section', targetId: id, bookId } });
}

/** Closes the menu of `item`, and every screen from the first that shows a category or book about to be removed. */
export function closeItemScreens(
  navigation: ScreenProps<'ItemMenu'>['navigation'],
  { targetKind, targetId }: MenuItem,
): void {
  const { routes } = navigation.getState();
  const firstIndex = routes.findIndex(({ params = {} }) => {
    if (targetKind === 'category') return 'categoryId' in params && params.categoryId === targetId;
    return (
      ('bookId' in params && params.bookId === targetId) ||
      ('target' in params && params.target.bookId === targetId)
    );
  });
  navigation.pop(firstIndex < 0 ? 1 : routes.length - firstIndex);
}

/** Takes the Reader and its menu out of the stack, under the current screen, if they show the book with `bookId`. */
export function closeReader(navigation: ScreenProps<'ScanReview'>['navigation'], bookId: string): void {
  const state = navigation.getState();
  const routes = state.routes.filter(({ params = {} }) => {
    const location = ('target' in params && params.target) || ('position' in params && params.position);
    return !location || location.bookId !== bookId;
  });
  if (routes.length < state.routes.length)
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}
