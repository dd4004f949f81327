/** 8-bit pixels in row-major order; 0 is black. */
export interface GrayscaleImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export interface RenderedPdfPage extends GrayscaleImage {
  /** Number of pages in the whole document. */
  pageCount: number;
}

export type Tensor =
  | { type: 'uint8'; shape: readonly number[]; data: Uint8Array }
  | { type: 'int32'; shape: readonly number[]; data: Int32Array }
  | { type: 'float32'; shape: readonly number[]; data: Float32Array };

export type TensorMap = Readonly<Record<string, Tensor>>;

/** The name of a file in `assets/models/`, without `.onnx`. */
export type ModelName = 'page' | 'crop' | 'line';

/** The three native calls. `decodeImage` and `renderPdfPage` reject with `ScanInputError` on a bad file. */
export interface RecognitionRuntime {
  /** Applies the EXIF orientation, composites over white and reduces the longer side to at most `maxSide`. */
  decodeImage(uri: string, maxSide: number): Promise<GrayscaleImage>;
  /** Renders over white, with a longer side of exactly `longerSide`. */
  renderPdfPage(uri: string, pageIndex: number, longerSide: number): Promise<RenderedPdfPage>;
  runModel(name: ModelName, inputs: TensorMap): Promise<TensorMap>;
}

export type PageSource = { kind: 'image'; uri: string } | { kind: 'pdf'; uri: string; pageIndex: number };

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** The appearance of a heading, from which `assignHeadingLevels` derives its level. */
export interface HeadingStyle {
  /** Letter body height divided by that of the page's body text. */
  relativeSize: number;
}

/** A paragraph or a heading. */
export interface RecognizedBlock {
  /** Logical order, with single spaces and no line break. */
  text: string;
  doubtfulWords: TextRange[];
  heading: HeadingStyle | null;
}

export type PageEdge = 'top' | 'bottom' | 'left' | 'right';

export interface PageQuality {
  legibility: 'readable' | 'unclear' | 'noText';
  /** Edges of the source image, before `quarterTurns`, that cut through the text. */
  cutOffEdges: PageEdge[];
}

export interface RecognizedPage {
  /** In reading order, without running heads, page numbers and catchwords. */
  blocks: RecognizedBlock[];
  /** Whether the last block fills its final line and so may continue on the next page. */
  endsMidParagraph: boolean;
  /** Clockwise quarter turns that make the source image upright. */
  quarterTurns: 0 | 1 | 2 | 3;
  quality: PageQuality;
}

export interface Recognizer {
  /** Rejects with `ScanInputError` on a bad file, and with an error once `signal` aborts. */
  recognizePage(source: PageSource, signal?: AbortSignal): Promise<RecognizedPage>;
}
