import { join } from 'node:path';

import type { OverlayOptions } from 'sharp';

import { sharp } from '@/tools/ocr/hostRealm';

import { createPdf } from './pdf';

/** A level 1 heading is larger than a level 2 heading; a `runningHead` has `pageNumber` beside it. */
export type PageBlock =
  | { heading: string; level: 1 | 2 }
  | { paragraph: string }
  | { columns: readonly [right: string, left: string] }
  | { runningHead: string; pageNumber: number };

const PAGE_WIDTH = 1400;
const PAGE_HEIGHT = 2000;
const MARGIN = 140;
const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const GUTTER_WIDTH = 60;
const BLOCK_GAP = 50;
const FONT_SIZES = { body: 40, 1: 76, 2: 56 };
const FONT_FILE = join(__dirname, '../../assets/fonts/SILEOT.ttf');

interface TextImage {
  input: Buffer;
  width: number;
  height: number;
}

async function renderText(text: string, fontSize: number, width: number): Promise<TextImage> {
  const markup = text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  const { data, info } = await sharp({
    text: {
      text: markup,
      font: `Ezra SIL ${fontSize}`,
      fontfile: FONT_FILE,
      width,
      justify: true,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, width: info.width, height: info.height };
}

/** Returns the images of `block`, each with its distance from the left of the page. */
async function renderBlock(block: PageBlock): Promise<(TextImage & { left: number })[]> {
  const right = PAGE_WIDTH - MARGIN;
  const alignRight = (image: TextImage, edge: number) => ({ ...image, left: edge - image.width });
  const centerImage = (image: TextImage) => ({ ...image, left: Math.round((PAGE_WIDTH - image.width) / 2) });
  if ('heading' in block)
    return [centerImage(await renderText(block.heading, FONT_SIZES[block.level], TEXT_WIDTH))];
  if ('paragraph' in block)
    return [alignRight(await renderText(block.paragraph, FONT_SIZES.body, TEXT_WIDTH), right)];
  if ('runningHead' in block) {
    return [
      centerImage(await renderText(block.runningHead, FONT_SIZES.body, TEXT_WIDTH)),
      alignRight(await renderText(String(block.pageNumber), FONT_SIZES.body, TEXT_WIDTH), right),
    ];
  }
  const width = (TEXT_WIDTH - GUTTER_WIDTH) / 2;
  return [
    alignRight(await renderText(block.columns[0], FONT_SIZES.body, width), right),
    alignRight(await renderText(block.columns[1], FONT_SIZES.body, width), MARGIN + width),
  ];
}

/** Returns a PNG file of 1400 by 2000 pixels, which holds about 25 lines. */
export async function renderPagePng(blocks: readonly PageBlock[]): Promise<Buffer> {
  const overlays: OverlayOptions[] = [];
  let top = MARGIN;
  for (const block of blocks) {
    const images = await renderBlock(block);
    overlays.push(...images.map(({ input, left }) => ({ input, left, top })));
    top += Math.max(...images.map((image) => image.height)) + BLOCK_GAP;
  }
  if (top > PAGE_HEIGHT) throw new Error(`blocks need ${top} pixels, but the page height is ${PAGE_HEIGHT}`);
  return sharp({ create: { width: PAGE_WIDTH, height: PAGE_HEIGHT, channels: 3, background: 'white' } })
    .composite(overlays)
    .png({ compressionLevel: 1 })
    .toBuffer();
}

function listBlockTexts(block: PageBlock): readonly string[] {
  if ('columns' in block) return block.columns;
  if ('heading' in block) return [block.heading];
  return ['paragraph' in block ? block.paragraph : block.runningHead];
}

/** Returns a PDF file of scanned pages, whose invisible text layer is in visual order. */
export async function renderPagesPdf(pages: readonly (readonly PageBlock[])[]): Promise<Buffer> {
  const pdfPages = [];
  for (const blocks of pages) {
    pdfPages.push({
      jpeg: await sharp(await renderPagePng(blocks))
        .toColourspace('b-w')
        .jpeg({ quality: 90 })
        .toBuffer(),
      width: PAGE_WIDTH,
      height: PAGE_HEIGHT,
      textLines: blocks.flatMap(listBlockTexts).map((text) => [...text].reverse().join('')),
    });
  }
  return createPdf(pdfPages);
}
