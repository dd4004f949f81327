import type { Language } from '@/domain/language';

import { convertToFileAscii } from './cells';
import type { PageSize } from './pageSize';

export interface FileMetadata extends PageSize {
  title: string;
  /** Derived from the book and section, never from the device. */
  identifier: string;
  language: Language;
}

interface FileFormat {
  /** `rows` hold six-dot cells and U+0020. */
  formatPage(rows: readonly string[]): string;
  /** Each of `volumes` is a list of results of `formatPage`. */
  formatFile(volumes: readonly string[][], metadata: FileMetadata, creditLines: readonly string[]): string;
}

/** Matches a surrogate pair, which XML allows, or else one code unit that it forbids. */
const NON_XML_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[^\t\n\r -\uD7FF\uE000-\uFFFD]/g;

function formatMetadataElement(name: string, text: string): string {
  const content = text
    .replace(NON_XML_PATTERN, '$1')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
  return `<dc:${name}>${content}</dc:${name}>\n`;
}

export const BRF_FORMAT: FileFormat = {
  formatPage: (rows) => `${rows.map(convertToFileAscii).join('\r\n')}\r\n\f`,
  formatFile: (volumes) => volumes.flat().join(''),
};

export const PEF_FORMAT: FileFormat = {
  formatPage(rows) {
    const elements = rows.map((row) => `<row>${row.split(' ').join('\u2800')}</row>\n`);
    return `<page>\n${elements.join('')}</page>\n`;
  },
  formatFile(volumes, { title, identifier, language, cellsPerLine, linesPerPage }, creditLines) {
    // A PEF section starts a new sheet, so each volume has one, and a chapter starts only a page.
    const volumeStart = `<volume cols="${cellsPerLine}" rows="${linesPerPage}" rowgap="0" duplex="true">\n<section>\n`;
    return [
      '<?xml version="1.0" encoding="UTF-8"?>\n',
      '<pef version="2008-1" xmlns="http://www.daisy.org/ns/2008/pef">\n',
      '<head>\n<meta xmlns:dc="http://purl.org/dc/elements/1.1/">\n',
      formatMetadataElement('format', 'application/x-pef+xml'),
      formatMetadataElement('identifier', identifier),
      formatMetadataElement('title', title),
      formatMetadataElement('language', language),
      ...creditLines.map((line) => formatMetadataElement('rights', line)),
      '</meta>\n</head>\n<body>\n',
      ...volumes.flatMap((pages) => [volumeStart, ...pages, '</section>\n</volume>\n']),
      '</body>\n</pef>\n',
    ].join('');
  },
};
