import { defineMessages } from '../defineMessages';

export const about = defineMessages({
  en: {
    title: 'About',
    description: 'Privacy and licences',
    version: 'Version {{version}}',
    privacy: 'Your privacy',
    privacyPromise:
      'Nekudot has no accounts, no analytics and no tracking. Your cycles, settings, places and scans stay on your phone. The app contacts only our own server, to fetch texts, voices and vowels, and sends nothing that identifies you. A scan leaves the phone only if you choose to send it to the publisher.',
    texts: 'Texts',
    textsCredit:
      'The texts and the links between them come from Sefaria. Each edition is in the public domain or under a Creative Commons licence, and is named with its licence at the end of every section. The links are under CC\u00A0BY.',
    licenseTitle: '{{license}} licence',
    licenseNote: 'The notices are given word for word, in their original English.',
    fonts: 'Typefaces',
    fontCount_one: '1 typeface',
    fontCount_other: '{{count}} typefaces',
    libraries: 'Software libraries',
    libraryCount_one: '1 library',
    libraryCount_other: '{{count}} libraries',
  },
  he: {
    title: 'אודות',
    description: 'פרטיות ורישיונות',
    version: 'גרסה {{version}}',
    privacy: 'הפרטיות שלך',
    privacyPromise:
      'באפליקציה אין חשבונות, אין איסוף נתונים ואין מעקב. הסבבים, ההגדרות, מקומות הקריאה והסריקות נשארים בטלפון. האפליקציה פונה רק לשרת שלנו, כדי להביא ספרים, קולות וניקוד, ואינה שולחת שום פרט מזהה. סריקה יוצאת מהטלפון רק אם בחרת לשלוח אותה למוציא לאור.',
    texts: 'הספרים',
    textsCredit:
      'הספרים והקישורים שביניהם לקוחים ממאגר ספריא. כל מהדורה היא נחלת הכלל או ברישיון קריאייטיב קומונס, והרישיון מצוין בסוף כל עמוד. הקישורים ברישיון CC\u00A0BY.',
    licenseTitle: 'רישיון {{license}}',
    licenseNote: 'נוסח הרישיון מובא מילה במילה בלשון המקור, אנגלית.',
    fonts: 'גופנים',
    fontCount_one: 'גופן אחד',
    fontCount_two: 'שני גופנים',
    fontCount_other: '{{count}} גופנים',
    libraries: 'ספריות תוכנה',
    libraryCount_one: 'ספרייה אחת',
    libraryCount_two: 'שתי ספריות',
    libraryCount_other: '{{count}} ספריות',
  },
});
