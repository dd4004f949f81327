import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { REPOSITORY_ROOT } from '@/dev/stack/environment';
import type { Accent } from '@/domain/speech/accent';
import { parseVoicePack, type VoicePack } from '@/domain/speech/voicePack';

export const VOICE_DIRECTORY = join(REPOSITORY_ROOT, 'server/assets/voices');

export function getPackPath(accent: Accent): string {
  return join(VOICE_DIRECTORY, `${accent}.pack`);
}

export function readVoicePack(accent: Accent): VoicePack {
  return parseVoicePack(readFileSync(getPackPath(accent)));
}
