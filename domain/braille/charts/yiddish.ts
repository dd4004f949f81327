import type { Chart } from './chart';
import { IHBC_CHART } from './ihbc';
import { DAGESH, HIRIQ, PATAH, QAMATS, RAFE } from './marks';

const TSVEY_VOVN = '\u05F0';
const VOV_YUD = '\u05F1';
const TSVEY_YUDN = '\u05F2';

/** The 2024 proposal for Yiddish braille. What it does not define follows IHBC. */
export const YIDDISH_CHART: Chart = {
  ...IHBC_CHART,
  letters: {
    ...IHBC_CHART.letters,
    ב: '12',
    ו: '346',
    ע: '15',
    [TSVEY_VOVN]: '1236',
    [VOV_YUD]: '246',
    [TSVEY_YUDN]: '26',
  },
  markedLetters: {
    ...IHBC_CHART.markedLetters,
    [`א${PATAH}`]: '12346',
    [`א${QAMATS}`]: '12356',
    [`ב${RAFE}`]: '2456',
    [`ו${DAGESH}`]: '346',
    [`י${HIRIQ}`]: '245',
    [`${TSVEY_YUDN}${PATAH}`]: '356',
  },
  digraphs: {
    וו: TSVEY_VOVN,
    וי: VOV_YUD,
    יי: TSVEY_YUDN,
  },
};
