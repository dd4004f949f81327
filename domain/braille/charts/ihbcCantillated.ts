import type { Chart } from './chart';
import { IHBC_CHART } from './ihbc';
import { METEG, RAFE } from './marks';

/** IHBC with every accent, each written after its letter (McAllister's system). */
export const IHBC_CANTILLATED_CHART: Chart = {
  ...IHBC_CHART,
  marks: {
    ...IHBC_CHART.marks,
    ...IHBC_CHART.wordFinalMarks,
    [METEG]: '4',
    [RAFE]: '45',
    '\u0592': '46-234', // segol
    '\u0593': '46-146', // shalshelet
    '\u0595': '46-1245', // zaqef gadol
    '\u0596': '46-2345', // tipeha
    '\u0597': '46-1235', // revia
    '\u0598': '46-145', // zarqa
    '\u0599': '46-1234', // pashta
    '\u059A': '46-245', // yetiv
    '\u059B': '46-1236', // tevir
    '\u059C': '46-1', // geresh
    '\u059D': '46-16', // geresh muqdam
    '\u059E': '46-12', // gershayim
    '\u059F': '46-1345', // qarney para
    '\u05A0': '46-2356', // telisha gedola
    '\u05A1': '46-236', // pazer
    '\u05A2': '46-23', // atnah hafukh
    '\u05A3': '46-136', // munah
    '\u05A4': '46-125', // mahapakh
    '\u05A5': '46-134', // merkha
    '\u05A6': '46-13', // merkha kefula
    '\u05A7': '46-145', // darga
    '\u05A8': '46-1234', // qadma
    '\u05A9': '46-12345', // telisha qetana
    '\u05AA': '46-13456', // yerah ben yomo
    '\u05AB': '46-135', // ole
    '\u05AC': '46-24', // iluy
    '\u05AD': '46-24', // dehi
    '\u05AE': '46-1356', // zinor
    '\u05AF': '456-134', // masora circle
  },
  wordFinalMarks: {},
};
