import type { Scenes } from '../AppDriver';
import { BACKUP_SCENES } from './backup';
import { BRAILLE_SCENES } from './braille';
import { CYCLE_SCENES } from './cycles';
import { DAILY_SCENES } from './daily';
import { LIBRARY_SCENES } from './library';
import { READER_SCENES } from './reader';
import { SCAN_SCENES } from './scans';
import { SEARCH_SCENES } from './search';
import { SETTINGS_SCENES } from './settings';
import { SPEECH_SCENES } from './speech';

/** Each screen and state. Screenshots and accessibility checks share them. */
export const SCENES: Scenes = {
  ...BACKUP_SCENES,
  ...BRAILLE_SCENES,
  ...CYCLE_SCENES,
  ...DAILY_SCENES,
  ...LIBRARY_SCENES,
  ...READER_SCENES,
  ...SCAN_SCENES,
  ...SEARCH_SCENES,
  ...SETTINGS_SCENES,
  ...SPEECH_SCENES,
};
