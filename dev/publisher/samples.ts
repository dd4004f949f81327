export interface SampleScan {
  bookId: string;
  title: string;
  language: 'he' | 'yi';
  /** One section for each page. */
  pages: { label: string; paragraphs: string[] }[];
}

export const SAMPLE_CATEGORY = { titleEn: 'Guides', titleHe: 'מדריכים' };

export const SAMPLE_BOOK = {
  titleEn: 'A Path to Study',
  titleHe: 'דרך הלימוד',
  text: `# שער הזמן
## קביעות
**טוֹב לָאָדָם** לִקְבֹּעַ שָׁעָה אַחַת בְּכָל יוֹם לְלִמּוּדוֹ.
מְעַט בְּכָל יוֹם עָדִיף מֵהַרְבֵּה פַּעַם בַּחֹדֶשׁ.
## חזרה
לִפְנֵי שֶׁיִּלְמַד דָּבָר חָדָשׁ, יַחֲזֹר עַל מַה שֶּׁלָּמַד אֶתְמוֹל.
# שער החבר
## חברותא
הלומד עם חבר שומע שאלות שלא עלו בדעתו.
ומי שאין לו חבר, יאמר את הדברים בקול כאילו הוא מלמד אותם לאחר.
`,
};

export const APPROVED_SCAN: SampleScan = {
  bookId: 'scan-00000000-0000-4000-8000-000000000001',
  title: 'בריוו פון דער היים',
  language: 'yi',
  pages: [{ label: 'ערשטער בריוו', paragraphs: ['מיין טייערער זון, מיר זענען אלע געזונט.'] }],
};

export const PENDING_SCAN: SampleScan = {
  bookId: 'scan-00000000-0000-4000-8000-000000000002',
  title: 'מנהגי הקהילה',
  language: 'he',
  pages: [
    {
      label: 'ערב שבת',
      paragraphs: [
        'נהגו בקהילתנו לסגור את החנויות שעה לפני הדלקת הנרות, והשמש עובר ברחובות ומכריז שהשבת קרובה.',
        'בבית הכנסת אומרים שיר השירים, וכל אחד מן הקהל קורא פרק אחד בקול.',
        'אורח שבא לעיר מזמינים אותו לסעודה עוד לפני התפילה.',
      ],
    },
    { label: 'שבת', paragraphs: ['אחרי התפילה לומדים יחד את פרשת השבוע עם פירוש רש״י.'] },
    { label: 'מוצאי שבת', paragraphs: ['מבדילים בבית הכנסת, והילדים מחזיקים את הנר.'] },
  ],
};
