import assert from 'node:assert/strict';
import { globSync, mkdtempDisposableSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';

import { createRecognizer } from '@/domain/ocr/recognizer';
import { getErrorRate, getPassageErrorRate, MEASURES, type Comparison } from '@/tools/ocr/errorRates';
import {
  getMaxErrorRate,
  getScanPath,
  MIXED_NEWSPAPER_FILES,
  PAGE_GROUPS,
  readExpectedText,
  readRashiRegions,
  recognizeText,
} from '@/tools/ocr/heldOutPages';
import { sharp } from '@/tools/ocr/hostRealm';
import { createNodeRuntime } from '@/tools/ocr/nodeRuntime';

const runtime = createNodeRuntime();
const recognizer = createRecognizer(runtime);
const directory = mkdtempDisposableSync(join(tmpdir(), 'nekudot-ocr-'));
after(() => directory.remove());

const textsByFile = new Map<string, string>();

async function compareFiles(files: readonly string[]): Promise<Comparison[]> {
  const comparisons = [];
  for (const file of files) {
    const actual = textsByFile.get(file) ?? (await recognizeText(runtime, getScanPath(file)));
    textsByFile.set(file, actual);
    comparisons.push({ expected: readExpectedText(file), actual });
  }
  return comparisons;
}

function formatErrorRates(comparisons: readonly Comparison[]): string {
  return MEASURES.map((measure) => `${measure} ${getErrorRate(comparisons, measure).toFixed(2)}%`).join(', ');
}

describe('held-out pages', () => {
  for (const group of PAGE_GROUPS) {
    const maxErrorRate = getMaxErrorRate(group, group.tesseractErrorRate);
    it(`reads the group "${group.name}" with at most ${maxErrorRate}% of letters wrong`, async (context) => {
      const comparisons = await compareFiles(group.files);

      context.diagnostic(formatErrorRates(comparisons));
      assert.ok(getErrorRate(comparisons, 'letters') <= maxErrorRate, formatErrorRates(comparisons));
    });
  }

  it('reads the Rashi regions of whole pages with at most 5% of letters wrong', async (context) => {
    const pages = await compareFiles(MIXED_NEWSPAPER_FILES);
    const regions = MIXED_NEWSPAPER_FILES.flatMap((file, index) =>
      readRashiRegions(file).map((expected) => ({ expected, actual: pages[index]?.actual ?? '' })),
    );

    const errorRate = getPassageErrorRate(regions);

    context.diagnostic(`letters ${errorRate.toFixed(2)}%`);
    assert.ok(errorRate <= 5, `error rate is ${errorRate}%`);
  });

  it('reads images of single Rashi lines with at most 5% of letters wrong', async (context) => {
    const files = globSync('rashi/hazefira-{lowres-p7,1874-07-15-p4}-*.png', { cwd: getScanPath('') });

    const comparisons = await compareFiles(files);

    context.diagnostic(`${files.length} lines: ${formatErrorRates(comparisons)}`);
    assert.ok(getErrorRate(comparisons, 'letters') <= 5, formatErrorRates(comparisons));
  });
});

describe('rotated photos', () => {
  for (const file of ['pointed/psalms-photo.jpg', 'mixed/taanit-photo.jpg']) {
    for (const degrees of [90, 180, 270, -15]) {
      it(`reads ${file} turned by ${degrees}° with at most 8% of letters wrong`, async (context) => {
        const path = join(directory.path, 'rotated.jpg');
        await sharp(getScanPath(file))
          .rotate(degrees, { background: '#555' })
          .jpeg({ quality: 90 })
          .toFile(path);

        const comparisons = [
          { expected: readExpectedText(file), actual: await recognizeText(runtime, path) },
        ];

        context.diagnostic(formatErrorRates(comparisons));
        assert.ok(getErrorRate(comparisons, 'letters') <= 8, formatErrorRates(comparisons));
      });
    }
  }
});

describe('layouts', () => {
  it('reads a Talmud page whose text layer is in visual order in logical order', async () => {
    const uri = getScanPath('pdf/berakhot-2a-text-layer.pdf');

    const { blocks } = await recognizer.recognizePage({ kind: 'pdf', uri, pageIndex: 0 });

    const text = blocks.map((block) => block.text).join(' ');
    assert.match(text, /משעה שהכהנים נכנסים לאכול בתרומתן עד סוף האשמורה/);
    assert.doesNotMatch(text, / [ךםןףץ][א-ת]{2}/);
  });

  it('reads both pages of a spread, right first, without their running heads', async () => {
    const uri = getScanPath('unlabelled/levontin-two-page-spread.jpg');

    const { blocks } = await recognizer.recognizePage({ kind: 'image', uri });

    assert.deepEqual(
      blocks.filter((block) => block.heading).map((block) => block.text),
      ['פרק ד'],
    );
    assert.equal(blocks[0]?.text, 'פרק ד');
  });

  it('does not report the strip of a facing page as a cut', async () => {
    const page = await recognizer.recognizePage({
      kind: 'image',
      uri: getScanPath('pointed/psalms-photo.jpg'),
    });

    assert.deepEqual(page.quality, { legibility: 'readable', cutOffEdges: [] });
  });
});
