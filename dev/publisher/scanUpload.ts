import { join } from 'node:path';

import type { components } from '@/domain/api.generated';
import sharp from 'sharp';

import { REPOSITORY_ROOT } from '@/dev/stack/environment';

import type { SampleScan } from './samples';

const PAGE = { width: 900, height: 1200, channels: 3, background: '#F4EEDF' } as const;
const MARGIN = 100;
const FONT = { font: 'Ezra SIL 32', fontfile: join(REPOSITORY_ROOT, 'assets/fonts/SILEOT.ttf') };

/** Sends `scan` as the app would, with a drawn image of each page. */
export async function sendSampleScan(apiUrl: string, scan: SampleScan): Promise<void> {
  const images = await Promise.all(scan.pages.map(drawPage));
  await sendScan(apiUrl, scan, images);
}

export async function sendScan(apiUrl: string, scan: SampleScan, images: Blob[]): Promise<void> {
  const response = await fetch(`${apiUrl}/scans`, { method: 'POST', body: buildScanForm(scan, images) });
  const text = await response.text();
  if (!response.ok) throw new Error(`POST /scans returned status ${response.status}: ${text}`);
}

export function buildScanForm(scan: SampleScan, images: Blob[]): FormData {
  const form = new FormData();
  form.append('manifest', JSON.stringify(buildManifest(scan)));
  for (const image of images) form.append('page', image);
  return form;
}

function buildManifest({ pages, ...scan }: SampleScan): components['schemas']['ScanManifest'] {
  return {
    ...scan,
    revision: 1,
    pageCount: pages.length,
    sections: pages.map(({ label, paragraphs }, pageIndex) => ({
      id: `${scan.bookId}.${pageIndex + 1}`,
      groupLabel: null,
      label,
      paragraphs: paragraphs.map((text) => ({ text, pageIndex })),
    })),
  };
}

async function drawPage({ label, paragraphs }: SampleScan['pages'][number]): Promise<Blob> {
  const text = [`<big>${label}</big>`, ...paragraphs].join('\n\n');
  const { data, info } = await sharp({ text: { ...FONT, text, width: PAGE.width - 2 * MARGIN, rgba: true } })
    .png()
    .toBuffer({ resolveWithObject: true });
  const image = await sharp({ create: PAGE })
    .composite([{ input: data, top: MARGIN, left: PAGE.width - MARGIN - info.width }])
    .jpeg()
    .toBuffer();
  return new Blob([new Uint8Array(image)]);
}
