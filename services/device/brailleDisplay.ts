import type { ComponentType } from 'react';

import type { KeyPress } from '@/domain/keys/keyBinding';
import {
  addKeyListener,
  listPairedDeviceNames,
  MagicTapView,
  ReaderView,
  type MagicTapViewProps,
  type ReaderViewProps,
} from '@/modules/reader-accessibility';

import type { Unsubscribe } from './observable';

/** What reaches the app from a braille display and its screen reader, beyond what React Native exposes. */
export interface BrailleDisplay {
  ReaderView: ComponentType<ReaderViewProps>;
  MagicTapView: ComponentType<MagicTapViewProps>;
  addKeyListener(listener: (key: KeyPress) => void): Unsubscribe;
  listPairedDeviceNames: typeof listPairedDeviceNames;
}

export const systemBrailleDisplay: BrailleDisplay = {
  ReaderView,
  MagicTapView,
  addKeyListener,
  listPairedDeviceNames,
};
