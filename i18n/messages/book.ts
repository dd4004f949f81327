import { defineMessages } from '../defineMessages';

export const book = defineMessages({
  en: {
    continue: 'Continue where I left off',
    start: 'Start reading',
    positionSummary: '{{ref}}, paragraph {{number}}',
    contents: 'Contents',
    goTo: 'Go to {{unit}}',
    defaultUnit: 'number',
    go: 'Go',
    numberNotFound: 'This book has no “{{query}}”. Enter a number from {{first}} to {{last}}.',
    numberMissing: 'Enter a number from {{first}} to {{last}}.',
  },
  he: {
    continue: 'המשך מהמקום שבו הפסקתי',
    start: 'התחלת הלימוד',
    positionSummary: '{{ref}}, פסקה {{number}}',
    contents: 'תוכן העניינים',
    goTo: 'מעבר ל{{unit}}',
    defaultUnit: 'מספר',
    go: 'מעבר',
    numberNotFound: 'לא נמצא ״{{query}}״ בספר זה. יש להקליד מספר בין {{first}} לבין {{last}}.',
    numberMissing: 'יש להקליד מספר בין {{first}} לבין {{last}}.',
  },
});
