// Short lines that are not part of the text: specks, and labels in the margins. Distances are in body heights.
import type { Steps } from '../steps';
import {
  getDistanceBelow,
  getLineText,
  getOverlap,
  getTypicalBodyHeight,
  getWidth,
  type RecognizedLine,
} from '../textLine';
import { listNearbyLines } from './neighbors';
import { getBoundingBox, getLineBox } from './regions';

const MIN_CONFIDENCE = 0.25;
/** A speck or an ornament reads as a few characters, so a short line needs more evidence. */
const MAX_SHORT_LINE_LENGTH = 5;
const MIN_SHORT_LINE_CONFIDENCE = 0.55;
const MIN_RELATIVE_SIZE = 0.55;
const MAX_TEXT_DISTANCE = 12;
const SURE_CONFIDENCE = 0.9;
/** A longer line is text, even in a type that reads badly. */
const MAX_NOISE_LENGTH = 18;
const MIN_SURE_LINE_COUNT = 3;
/** A line that reads this well is kept whatever its size and position. */
const KEPT_CONFIDENCE = 0.8;

const MAX_LABEL_WIDTH = 5;
const MAX_LABEL_GAP = 6;
const MAX_VERSE_NUMBER_WIDTH = 3;
const MAX_VERSE_NUMBER_GAP = 2;

function countCharacters(line: RecognizedLine): number {
  return getLineText(line).replace(/[^\u05D0-\u05EA\da-z]/gi, '').length;
}

export function* removeNoise(lines: readonly RecognizedLine[]): Steps<RecognizedLine[]> {
  const longLines: RecognizedLine[] = [];
  const shortLines: RecognizedLine[] = [];
  for (const line of lines) {
    const length = countCharacters(line);
    if (length > MAX_SHORT_LINE_LENGTH && line.confidence >= MIN_CONFIDENCE) longLines.push(line);
    else if (length > 0 && line.confidence >= MIN_SHORT_LINE_CONFIDENCE) shortLines.push(line);
    yield;
  }
  if (longLines.length === 0) return shortLines.filter((line) => line.confidence >= SURE_CONFIDENCE);

  // Where some lines read well, they show where the text is. The rest may be the table under the book.
  const sureLines = longLines.filter((line) => line.confidence >= SURE_CONFIDENCE);
  const references = sureLines.length >= MIN_SURE_LINE_COUNT ? sureLines : longLines;
  const bodyHeight = getTypicalBodyHeight(references);
  const text = getBoundingBox(references.map(getLineBox));
  const isPlausible = (line: RecognizedLine): boolean => {
    const distance = Math.max(-getOverlap(line, text), text.top - line.y, line.y - text.bottom);
    const isNear = distance < MAX_TEXT_DISTANCE * bodyHeight;
    const isSure = line.confidence >= KEPT_CONFIDENCE && line.words.some((word) => word.text.length > 1);
    return (
      isSure ||
      countCharacters(line) > MAX_NOISE_LENGTH ||
      (isNear && line.bodyHeight > MIN_RELATIVE_SIZE * bodyHeight)
    );
  };
  return [...longLines, ...shortLines].filter(isPlausible);
}

function isLabelSized(line: RecognizedLine): boolean {
  return line.words.length <= 2 && getWidth(line) < MAX_LABEL_WIDTH * line.bodyHeight;
}

/** Moves a section label in the right margin to the start of its line, and drops marginal verse numbers. */
export function* resolveLabels(lines: readonly RecognizedLine[]): Steps<RecognizedLine[]> {
  const labelsByLine = new Map<RecognizedLine, RecognizedLine>();
  const verseNumbers: RecognizedLine[] = [];
  const longLines = lines.filter((line) => !isLabelSized(line));
  for (const label of lines.filter(isLabelSized)) {
    yield;
    const context = listNearbyLines(longLines, label, 6);
    // The last word of a paragraph is short too, but the lines around it cover it.
    const coveringLines = context.filter((line) => getOverlap(line, label) > 0.6 * getWidth(label));
    const isOutsideText = coveringLines.length <= context.length / 4;
    // A verse number is still marginal where the detector has joined the neighbouring numbers to their lines.
    const isAtLeftEdge = coveringLines.every((line) => label.left - line.left < line.bodyHeight);
    const findBeside = (maxGap: number, maxOffset: number): RecognizedLine | undefined =>
      context.find(
        (line) =>
          -getOverlap(line, label) < maxGap * line.bodyHeight &&
          Math.abs(getDistanceBelow(line, label)) < maxOffset * line.bodyHeight,
      );
    const labelledLine = findBeside(MAX_LABEL_GAP, 0.7);
    const isBareNumber = /^\d+$/.test(getLineText(label));
    const isNarrow = getWidth(label) < MAX_VERSE_NUMBER_WIDTH * label.bodyHeight;
    if (
      isOutsideText &&
      !isBareNumber &&
      labelledLine &&
      labelledLine.right < label.right &&
      !labelsByLine.has(labelledLine)
    ) {
      labelsByLine.set(labelledLine, label);
    } else if ((isOutsideText || isAtLeftEdge) && isNarrow && findBeside(MAX_VERSE_NUMBER_GAP, 1.4)) {
      verseNumbers.push(label);
    }
  }
  const removed = new Set([...labelsByLine.values(), ...verseNumbers]);
  const prependLabel = (line: RecognizedLine): RecognizedLine => {
    const label = labelsByLine.get(line);
    return label ? { ...line, words: [...label.words, ...line.words] } : line;
  };
  return lines.filter((line) => !removed.has(line)).map(prependLabel);
}
