// Reads exported files. It shares no code with the exporter, so it can catch the exporter's errors.

/** Braille ASCII for U+2800 to U+283F. */
const BRAILLE_ASCII = ' A1B\'K2L@CIF/MSP"E3H9O6R^DJG>NTQ,*5<-U8V.%[$+X!&;:4\\0Z7(_?W]#Y)=';

/** Rows of Unicode cells, with U+0020 for the blank cell. */
type Page = string[];

function decodeBrailleAscii(character: string): string {
  return String.fromCharCode(0x2800 + BRAILLE_ASCII.indexOf(character));
}

export function parseBrfPages(file: string): Page[] {
  return file
    .split('\f')
    .slice(0, -1)
    .map((page) =>
      page
        .split('\r\n')
        .slice(0, -1)
        .map((row) => row.replace(/[^ ]/g, decodeBrailleAscii)),
    );
}

export function parsePefPages(file: string): Page[] {
  return file
    .split('<page>')
    .slice(1)
    .map((page) =>
      Array.from(page.matchAll(/<row>(.*?)<\/row>/g), ([, row = '']) => row.replaceAll('\u2800', ' ')),
    );
}

/** Returns the cells of `pages` without spaces and page numbers. */
export function extractBodyCells(pages: Page[]): string {
  return pages
    .map((rows) =>
      rows
        .join(' ')
        .replace(/ {3}⠼[⠁⠃⠉⠙⠑⠋⠛⠓⠊⠚]+$/, '')
        .replaceAll(' ', ''),
    )
    .join('');
}
