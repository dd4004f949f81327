const BLANK_CELL_CODE = 0x2800;

/** North American Braille ASCII for U+2800 to U+283F, in code point order. */
const BRAILLE_ASCII = ' A1B\'K2L@CIF/MSP"E3H9O6R^DJG>NTQ,*5<-U8V.%[$+X!&;:4\\0Z7(_?W]#Y)=';

/** A screen reader's computer braille table adds dot 7 to 0x40 through 0x5E, so labels shift them by 0x20. */
const LABEL_ASCII = BRAILLE_ASCII.replace(/[@-^]/g, (character) =>
  String.fromCharCode(character.charCodeAt(0) + 0x20),
);

/** Maps print to Unicode cells. */
export type CellTable = ReadonlyMap<string, string>;

/** Converts dot notation, such as `46-126`, to Unicode cells. An empty string is no cell. */
export function parseDots(notation: string): string {
  let cells = '';
  for (const dots of notation.match(/[1-6]+/g) ?? []) {
    let code = BLANK_CELL_CODE;
    for (const dot of dots) code += 2 ** (Number(dot) - 1);
    cells += String.fromCharCode(code);
  }
  return cells;
}

export function parseDotTable(dotsByPrint: Readonly<Record<string, string>>): CellTable {
  return new Map(Object.entries(dotsByPrint).map(([print, dots]) => [print, parseDots(dots)]));
}

function encodeCells(cells: string, alphabet: string): string {
  const characters: string[] = [];
  for (let index = 0; index < cells.length; index += 1) {
    const code = cells.charCodeAt(index);
    characters.push(alphabet[code < BLANK_CELL_CODE ? 0 : code - BLANK_CELL_CODE] ?? ' ');
  }
  return characters.join('');
}

/** Converts six-dot `cells` and spaces to the upper-case Braille ASCII of a BRF file. */
export function convertToFileAscii(cells: string): string {
  return encodeCells(cells, BRAILLE_ASCII);
}

/** Converts six-dot `cells` and spaces to the characters that a computer braille table shows as those cells. */
export function convertToLabelAscii(cells: string): string {
  return encodeCells(cells, LABEL_ASCII);
}
