// Builds the voice packs from the recordings in Debian's festvox-czech-ph.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { runScript, SetupError } from '@/dev/stack/environment';
import { ACCENTS } from '@/domain/speech/accent';

import { encodeVoicePack } from './encodePack';
import { readDiphoneGroup } from './festivalGroup';
import { buildInventory } from './inventory';
import { getPackPath, VOICE_DIRECTORY } from './packFiles';

const GROUP_PATH = '/usr/share/festival/voices/czech/czech_ph/group/ph.group';

runScript(async () => {
  if (!existsSync(GROUP_PATH)) {
    throw new SetupError(`${GROUP_PATH} does not exist. Install Debian's package festvox-czech-ph.`);
  }
  const inventory = buildInventory(readDiphoneGroup(GROUP_PATH));
  const license = readFileSync(join(VOICE_DIRECTORY, 'LICENSE'), 'utf8');
  for (const accent of ACCENTS) {
    const bytes = encodeVoicePack({ accent, license, ...inventory });
    writeFileSync(getPackPath(accent), bytes);
    console.log(`${getPackPath(accent)}: ${bytes.length} bytes`);
  }
});
