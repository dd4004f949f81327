import { defineMessages } from '../defineMessages';

export const brailleExport = defineMessages({
  en: {
    title: 'Export',
    description: 'A BRF or PEF file for embossing',
    format: 'Format',
    formatNotes: {
      brf: 'Read by nearly every embosser and notetaker.',
      pef: 'Keeps the page size, the volumes and the title with the braille.',
    },
    content: 'What to export',
    page: 'This page',
    book: 'Whole book',
    layers: 'With the cycle’s layers',
    paper: 'Paper',
    cellsPerLine: 'Cells per line',
    linesPerPage: 'Lines per page',
    start: 'Export and share',
    running: 'Exporting',
    fetchFailed:
      'Some pages are not on your phone and could not be fetched. Check your connection and try again.',
    writeFailed: 'The file could not be saved. Free some space on your phone and try again.',
  },
  he: {
    title: 'ייצוא',
    description: 'קובץ BRF או PEF להדפסה בברייל',
    format: 'סוג הקובץ',
    formatNotes: {
      brf: 'מתאים כמעט לכל מדפסת ברייל ולכל מחשב ברייל.',
      pef: 'שומר עם הברייל את גודל העמוד, את הכרכים ואת שם הספר.',
    },
    content: 'מה לייצא',
    page: 'העמוד הזה',
    book: 'הספר כולו',
    layers: 'עם שכבות הסבב',
    paper: 'הנייר',
    cellsPerLine: 'תאים בשורה',
    linesPerPage: 'שורות בעמוד',
    start: 'ייצוא ושיתוף',
    running: 'בייצוא',
    fetchFailed: 'חלק מהעמודים אינם בטלפון ולא ניתן היה להביא אותם. יש לבדוק את החיבור ולנסות שוב.',
    writeFailed: 'הקובץ לא נשמר. יש לפנות מקום בטלפון ולנסות שוב.',
  },
});
