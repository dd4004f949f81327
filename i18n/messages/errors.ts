import { defineMessages } from '../defineMessages';

export const errors = defineMessages({
  en: {
    offline: {
      title: 'Not on your phone yet',
      message: 'Connect to open it. Whatever you have opened once opens anywhere.',
    },
    timeout: {
      title: 'This is taking too long',
      message: 'The connection is slow. Try again in a moment.',
    },
    not_found: {
      title: 'Not in the library',
      message: 'It may have been renamed or withdrawn. Go back and choose it again.',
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
      message: 'כדי לפתוח יש להתחבר לרשת. מה שנפתח פעם אחת נפתח בכל מקום.',
    },
    timeout: {
      title: 'הטעינה מתעכבת',
      message: 'החיבור איטי. אפשר לנסות שוב בעוד רגע.',
    },
    not_found: {
      title: 'לא נמצא בספרייה',
      message: 'ייתכן ששמו שונה או שהוסר. יש לחזור ולבחור אותו שוב.',
    },
    no_text: {
      title: 'עדיין אין טקסט',
      message: 'עדיין אין לחיבור זה מהדורה ברישיון פתוח.',
    },
    provider_unavailable: {
      title: 'הספרייה אינה עונה',
      message: 'מאגר הספרים אינו זמין כעת. אפשר לנסות שוב בעוד כמה דקות.',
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
      title: 'לא ניתן להפעיל את האפליקציה',
      message: 'הנתונים השמורים לא נפתחו. יש לפנות מקום בטלפון ולנסות שוב.',
    },
  },
});
