import { defineMessages } from '../defineMessages';

export const history = defineMessages({
  en: {
    title: 'History',
    description: 'Return to where you were',
    today: 'Today',
    yesterday: 'Yesterday',
    note: 'The last {{limit}} places are kept, on your phone only.',
    clear: 'Clear history',
    clearQuestion: 'Clear your history?',
    clearMessage: 'Your bookmarks and your place in each book are kept.',
    emptyTitle: 'No history yet',
    emptyMessage: 'Each place that you read appears here, so that you can return to it.',
  },
  he: {
    title: 'היסטוריה',
    description: 'חזרה למקומות קודמים',
    today: 'היום',
    yesterday: 'אתמול',
    note: '{{limit}} המקומות האחרונים נשמרים, בטלפון בלבד.',
    clear: 'מחיקת ההיסטוריה',
    clearQuestion: 'למחוק את ההיסטוריה?',
    clearMessage: 'הסימניות ומקום הקריאה בכל ספר נשמרים.',
    emptyTitle: 'עדיין אין היסטוריה',
    emptyMessage: 'כל מקום שלמדת בו יופיע כאן, כדי שיהיה אפשר לחזור אליו.',
  },
});
