import { defineMessages } from '../defineMessages';

export const common = defineMessages({
  en: {
    appName: 'Nekudot',
    back: 'Back',
    retry: 'Retry',
    loading: 'Loading',
    saveFailed: 'That change was not saved. Free some space on your phone and try again.',
    undo: 'Undo',
    expanded: 'expanded',
    collapsed: 'collapsed',
    tooLong: 'Use at most {{limit}} characters.',
  },
  he: {
    appName: 'נקודות',
    back: 'חזרה',
    retry: 'ניסיון נוסף',
    loading: 'טוען',
    saveFailed: 'השינוי לא נשמר. יש לפנות מקום בטלפון ולנסות שוב.',
    undo: 'ביטול הפעולה',
    expanded: 'פתוח',
    collapsed: 'סגור',
    tooLong: 'אפשר להקליד עד {{limit}} תווים.',
  },
});
