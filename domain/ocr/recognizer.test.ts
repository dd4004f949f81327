import { renderPagePng, renderPagesPdf } from '@/test/fakes/renderedPage';
import { createFileWriter } from '@/test/fakes/temporaryFiles';
import { sharp } from '@/tools/ocr/hostRealm';
import { createNodeRuntime } from '@/tools/ocr/nodeRuntime';

import { createRecognizer } from './recognizer';
import type { RecognizedPage } from './types';

const FIRST = 'משה קבל תורה מסיני ומסרה ליהושע ויהושע לזקנים וזקנים לנביאים ונביאים מסרוה לאנשי כנסת הגדולה.';
const SECOND = 'הם אמרו שלשה דברים הוו מתונים בדין והעמידו תלמידים הרבה ועשו סייג לתורה.';

const recognizer = createRecognizer(createNodeRuntime());
const writeFile = createFileWriter();
const simplePage = renderPagePng([{ paragraph: FIRST }, { paragraph: SECOND }]);

async function recognizeImage(content: Promise<Uint8Array>): Promise<RecognizedPage> {
  return recognizer.recognizePage({ kind: 'image', uri: writeFile(await content) });
}

function listTexts(page: RecognizedPage): string[] {
  return page.blocks.map((block) => block.text);
}

it('reads a heading and two columns, without the running head', async () => {
  const page = await recognizeImage(
    renderPagePng([
      { runningHead: 'מסכת אבות', pageNumber: 12 },
      { heading: 'פרק ראשון', level: 1 },
      { columns: [FIRST, SECOND] },
    ]),
  );

  expect(listTexts(page).join(' ')).toBe(`פרק ראשון ${FIRST} ${SECOND}`);
});

it.each([
  [0, 0],
  [90, 3],
  [180, 2],
  [270, 1],
  [-35, 0],
])('reads a page turned by %d degrees and reports %d quarter turns', async (degrees, quarterTurns) => {
  const page = await recognizeImage(
    sharp(await simplePage)
      .rotate(degrees, { background: 'grey' })
      .jpeg()
      .toBuffer(),
  );

  expect({ texts: listTexts(page), quarterTurns: page.quarterTurns }).toEqual({
    texts: [FIRST, SECOND],
    quarterTurns,
  });
});

it('reads a page that is half in shadow', async () => {
  const shadow = { create: { width: 700, height: 2000, channels: 3, background: '#777' } } as const;

  const page = await recognizeImage(
    sharp(await simplePage)
      .composite([{ input: shadow, blend: 'multiply', left: 0, top: 0 }])
      .blur(1)
      .jpeg()
      .toBuffer(),
  );

  expect(listTexts(page)).toEqual([FIRST, SECOND]);
});

it('names the cut edge as it is in the unturned photo', async () => {
  const cutPage = await sharp(await simplePage)
    .extract({ left: 700, top: 0, width: 700, height: 700 })
    .toBuffer();

  const page = await recognizeImage(sharp(cutPage).rotate(90).toBuffer());

  expect(page.quality.cutOffEdges).toEqual(['top']);
});

it('does not call a blurred page readable', async () => {
  const page = await recognizeImage(
    sharp(await simplePage)
      .blur(6)
      .jpeg()
      .toBuffer(),
  );

  expect(page.quality.legibility).not.toBe('readable');
});

it('finds no text on a blank page', async () => {
  const page = await recognizeImage(renderPagePng([]));

  expect(page).toEqual({
    blocks: [],
    endsMidParagraph: false,
    quarterTurns: 0,
    quality: { legibility: 'noText', cutOffEdges: [] },
  });
});

it('reads a PDF whose text layer is in visual order in logical order', async () => {
  const uri = writeFile(await renderPagesPdf([[{ paragraph: SECOND }]]));

  const page = await recognizer.recognizePage({ kind: 'pdf', uri, pageIndex: 0 });

  expect(listTexts(page)).toEqual([SECOND]);
});

it('rejects when the signal aborts during recognition', async () => {
  const controller = new AbortController();
  const recognition = recognizer.recognizePage(
    { kind: 'image', uri: writeFile(await simplePage) },
    controller.signal,
  );

  controller.abort();

  await expect(recognition).rejects.toThrow('recognition was aborted');
});
