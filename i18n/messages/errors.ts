import { defineMessages } from '../defineMessages';

export const errors = defineMessages({
  en: {
    offline: {
      title: 'Not on your phone yet',
      message: 'Connect to open it. Whatever you have opened or downloaded opens anywhere.',
    },
    timeout: {
      title: 'This is taking too long',
      message: 'The connection is slow. Try again in a moment.',
    },
    not_found: {
      title: 'Not in the library',
      message: 'It may have been renamed or withdrawn, or not added yet. Go back and choose again.',
    },
    no_text: {
      title: 'No text yet',
      message: 'No openly licensed edition of this text is available yet.',
    },
    provider_unavailable: {
      title: 'The library is not answering',
      message: 'Our source for texts is down. Try again in a few minutes.',
    },
    rate_limited: {
      title: 'The library is busy',
      message: 'Many people are reading right now. Try again in a minute.',
    },
    internal: {
      title: 'Something went wrong',
      message: 'The fault is on our side. Please try again.',
    },
    launch: {
      title: 'Nekudot could not start',
      message: 'Your saved data could not be opened. Free some space on your phone and try again.',
    },
  },
  he: {
    offline: {
      title: 'עדיין לא נמצא בטלפון',
      message: 'כדי לפתוח יש להתחבר לרשת. מה שכבר נפתח או הורד זמין גם בלי חיבור.',
    },
    timeout: {
      title: 'הטעינה מתעכבת',
      message: 'החיבור איטי. אפשר לנסות שוב בעוד רגע.',
    },
    not_found: {
      title: 'לא נמצא בספרייה',
      message: 'ייתכן שהספר הוסר, קיבל שם אחר או טרם נוסף. יש לחזור ולבחור שוב.',
    },
    no_text: {
      title: 'עדיין אין טקסט',
      message: 'עדיין אין לחיבור זה מהדורה ברישיון פתוח.',
    },
    provider_unavailable: {
      title: 'הספרייה אינה זמינה',
      message: 'מאגר הספרים אינו מגיב כעת. אפשר לנסות שוב בעוד כמה דקות.',
    },
    rate_limited: {
      title: 'הספרייה עמוסה',
      message: 'רבים לומדים כעת. אפשר לנסות שוב בעוד דקה.',
    },
    internal: {
      title: 'משהו השתבש',
      message: 'התקלה אצלנו. נא לנסות שוב.',
    },
    launch: {
      title: 'האפליקציה לא נפתחה',
      message: 'לא הצלחנו לפתוח את הנתונים השמורים. יש לפנות מקום בטלפון ולנסות שוב.',
    },
  },
});
