import { fetchAsset } from './assets';
import sampleAsset from '../sample/texts/berakhot.he.txt';

const PAGE_WIDTH = 1500;
const PAGE_HEIGHT = 2000;
const MARGIN = 170;
const LINE_SPACING = 1.6;
const PARAGRAPH_GAP = 36;
const FONT_FAMILY = 'EzraSIL-Regular';
const FONT_SIZES = { chapter: 100, section: 70, body: 46 };
const ORDINALS = ['ראשון', 'שני', 'שלישי', 'רביעי'];
const SECTION_TITLES = [
  ['זמן קריאת שמע', 'דברי חכמים'],
  ['עמוד השחר', 'לשון המשנה'],
  ['ערב ובוקר', 'סדר הברכות'],
  ['צאת הכוכבים', 'ביאת השמש'],
];
const PARAGRAPHS_PER_SECTION = 2;

interface Block {
  style: keyof typeof FONT_SIZES;
  text: string;
}

export type PhotoFlaw = 'cutOff' | 'blurred';

const CUT_OFF_SHIFT = 2 * MARGIN;
const BLUR_RADIUS = 5;

const sampleFile = fetchAsset(sampleAsset);

/** Each page is a chapter of two sections. The pages repeat after the fourth. */
async function listBlocks(pageIndex: number): Promise<Block[]> {
  const lines = (await (await sampleFile).text()).split('\n');
  const paragraphs = lines.map((line) => line.replace(/^\S+ |<[^>]+>/g, ''));
  const chapterIndex = pageIndex % ORDINALS.length;
  const titles = SECTION_TITLES[chapterIndex]!;
  const blocks: Block[] = [{ style: 'chapter', text: `פרק ${ORDINALS[chapterIndex]}` }];
  for (const [titleIndex, title] of titles.entries()) {
    const startIndex = (chapterIndex * titles.length + titleIndex) * PARAGRAPHS_PER_SECTION;
    blocks.push({ style: 'section', text: title });
    for (const text of paragraphs.slice(startIndex, startIndex + PARAGRAPHS_PER_SECTION)) {
      blocks.push({ style: 'body', text });
    }
  }
  return blocks;
}

function wrapText(context: OffscreenCanvasRenderingContext2D, text: string): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    const isFitting = lines.length > 0 && context.measureText(extendedLine).width <= PAGE_WIDTH - 2 * MARGIN;
    if (isFitting) lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}

/** Draws a printed page of the sample library's Talmud, and returns it as a JPEG file. */
export async function drawSamplePage(pageIndex: number, flaw?: PhotoFlaw): Promise<Blob> {
  await document.fonts.load(`1em ${FONT_FAMILY}`);
  const canvas = new OffscreenCanvas(PAGE_WIDTH, PAGE_HEIGHT);
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#f3ecdc';
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  context.fillStyle = '#1d1a16';
  context.direction = 'rtl';
  if (flaw === 'cutOff') context.translate(CUT_OFF_SHIFT, 0);
  if (flaw === 'blurred') context.filter = `blur(${BLUR_RADIUS}px)`;

  let baselineY = MARGIN;
  for (const { style, text } of await listBlocks(pageIndex)) {
    const isHeading = style !== 'body';
    context.font = `${FONT_SIZES[style]}px ${FONT_FAMILY}`;
    context.textAlign = isHeading ? 'center' : 'right';
    for (const line of wrapText(context, text)) {
      baselineY += FONT_SIZES[style] * LINE_SPACING;
      context.fillText(line, isHeading ? PAGE_WIDTH / 2 : PAGE_WIDTH - MARGIN, baselineY);
    }
    baselineY += PARAGRAPH_GAP;
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
