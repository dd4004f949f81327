import { defineMessages } from '../defineMessages';

export const recovery = defineMessages({
  en: {
    title: 'This screen did not open',
    message: 'The fault is ours. Everything that you saved is still on your phone.',
    openLibrary: 'Go to Library',
  },
  he: {
    title: 'המסך הזה לא נפתח',
    message: 'התקלה אצלנו. כל מה שנשמר עדיין נמצא בטלפון.',
    openLibrary: 'מעבר לספרייה',
  },
});
