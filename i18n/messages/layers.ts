import { defineMessages } from '../defineMessages';

export const layers = defineMessages({
  en: {
    base: 'Text',
    translation: 'Translation',
    quotedVerses: 'Quoted verses',
  },
  he: {
    base: 'פנים הספר',
    translation: 'תרגום',
    quotedVerses: 'פסוקים',
  },
});
