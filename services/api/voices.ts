import { z } from 'zod';

import type { components } from '@/domain/api.generated';
import type { Accent } from '@/domain/speech/accent';

import { RequestError, type ApiClient } from './client';

type VoiceDescription = components['schemas']['Voice'];

/** A checksum becomes a file name on the device, so the response is validated. */
const voiceListSchema = z.object({
  voices: z.array(
    z.object({
      accent: z.string(),
      sha256: z.hash('sha256'),
      byteCount: z.int().positive(),
      license: z.string(),
    }),
  ),
});

export async function fetchVoiceDescription(
  client: ApiClient,
  accent: Accent,
  signal: AbortSignal,
): Promise<VoiceDescription> {
  const response = await client.get<unknown>('/voices', { signal });
  const { data, error } = voiceListSchema.safeParse(response.data);
  if (error) throw new RequestError('internal', `voice list is invalid: ${error.message}`);
  const voice = data.voices.find((candidate) => candidate.accent === accent);
  if (!voice) throw new RequestError('internal', `voice list has no accent ${accent}`);
  return { ...voice, accent };
}

export function getVoiceUrl(client: ApiClient, accent: Accent): string {
  return client.getUri({ url: `/voices/${accent}` });
}
