import { defineMessages } from '../defineMessages';

export const bookmarks = defineMessages({
  en: {
    title: 'Bookmarks',
    label: 'Label (optional)',
    edit: 'Label {{name}}',
    delete: 'Delete {{name}}',
    deleted: 'The bookmark was deleted.',
  },
  he: {
    title: 'סימניות',
    label: 'כותרת (לא חובה)',
    edit: 'שינוי הכותרת של {{name}}',
    delete: 'מחיקת {{name}}',
    deleted: 'הסימנייה נמחקה.',
  },
});
