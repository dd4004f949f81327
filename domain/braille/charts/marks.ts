export const SHEVA = '\u05B0';
export const HATAF_SEGOL = '\u05B1';
export const HATAF_PATAH = '\u05B2';
export const HATAF_QAMATS = '\u05B3';
export const HIRIQ = '\u05B4';
export const TSERE = '\u05B5';
export const SEGOL = '\u05B6';
export const PATAH = '\u05B7';
export const QAMATS = '\u05B8';
export const HOLAM = '\u05B9';
/** The holam of a consonantal vav. */
export const HOLAM_HASER = '\u05BA';
export const QUBUTS = '\u05BB';
export const QAMATS_QATAN = '\u05C7';

export const DAGESH = '\u05BC';
export const METEG = '\u05BD';
export const RAFE = '\u05BF';
export const SIN_DOT = '\u05C2';
export const UPPER_DOT = '\u05C4';
export const LOWER_DOT = '\u05C5';

export const ETNAHTA = '\u0591';
export const ZAQEF_QATAN = '\u0594';

/** The contents of a regular expression class for the marks that combine with a letter. */
export const HEBREW_MARKS = '\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C4\\u05C5\\u05C7';
