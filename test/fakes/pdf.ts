export interface PdfPage {
  /** One grey channel, of `width` by `height` pixels. */
  jpeg: Buffer;
  width: number;
  height: number;
  /** Invisible text, stored from left to right. Only spaces and Hebrew letters are kept. */
  textLines: readonly string[];
}

const POINTS_PER_PIXEL = 0.3;
const FIRST_LETTER_CODE = 0xe0;
const LETTER_NAMES = Array.from(
  { length: 27 },
  (_, index) => `/uni0${(0x5d0 + index).toString(16).toUpperCase()}`,
);
const FONT = `<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding << /Differences [${FIRST_LETTER_CODE} ${LETTER_NAMES.join(' ')}] >> >>`;

/** A standard security handler whose password hashes do not match the empty password. */
const ENCRYPTION = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'11'.repeat(32)}> /U <${'22'.repeat(32)}> >>`;

function createStream(dictionary: string, content: string): string {
  return `<< ${dictionary} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

function encodeText(text: string): string {
  return text
    .replace(/[^ א-ת]/g, '')
    .replace(/[א-ת]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) - 0x5d0 + FIRST_LETTER_CODE));
}

/** Returns the page, its content and its image, as the objects numbered from `firstNumber`. */
function createPageObjects({ jpeg, width, height, textLines }: PdfPage, firstNumber: number): string[] {
  const [pageWidth, pageHeight] = [width * POINTS_PER_PIXEL, height * POINTS_PER_PIXEL];
  const text = textLines.map((line) => `(${encodeText(line)}) '`).join(' ');
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${pageWidth} ${pageHeight}] /Contents ${firstNumber + 1} 0 R ` +
      `/Resources << /XObject << /Scan ${firstNumber + 2} 0 R >> /Font << /Text ${FONT} >> >> >>`,
    createStream(
      '',
      `q ${pageWidth} 0 0 ${pageHeight} 0 0 cm /Scan Do Q BT 3 Tr /Text 2 Tf 12 TL 9 ${pageHeight} Td ${text} ET`,
    ),
    createStream(
      `/Subtype /Image /Width ${width} /Height ${height} /ColorSpace /DeviceGray /BitsPerComponent 8 /Filter /DCTDecode`,
      jpeg.toString('latin1'),
    ),
  ];
}

export function createPdf(pages: readonly PdfPage[], { isEncrypted = false } = {}): Buffer {
  const getPageNumber = (pageIndex: number): number => 3 + 3 * pageIndex;
  const references = pages.map((_, index) => `${getPageNumber(index)} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${references}] >>`,
    ...pages.flatMap((page, index) => createPageObjects(page, getPageNumber(index))),
  ];
  let file = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${isEncrypted ? ENCRYPTION : ''} >>`;
  return Buffer.from(`${file}${crossReferences}${trailer}\nstartxref\n${file.length}\n%%EOF\n`, 'latin1');
}
