import { defineMessages } from '../defineMessages';

export const bookmarks = defineMessages({
  en: {
    title: 'Bookmarks',
    label: 'Label, if you like',
    edit: 'Label {{name}}',
    delete: 'Delete {{name}}',
    deleted: 'The bookmark was deleted.',
  },
  he: {
    title: 'סימניות',
    label: 'כותרת, אם רוצים',
    edit: 'כותרת עבור {{name}}',
    delete: 'מחיקת {{name}}',
    deleted: 'הסימנייה נמחקה.',
  },
});
