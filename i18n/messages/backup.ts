import { defineMessages } from '../defineMessages';

export const backup = defineMessages({
  en: {
    title: 'Backup',
    description: 'Save your work in a file, or restore it',
    introduction: 'Your work is on this phone only. A backup keeps it safe, and moves it to a new phone.',
    save: 'Save a backup',
    saveDescription: 'One file, to keep off this phone',
    saveWithoutPictures: 'Save without pictures',
    restore: 'Restore from a backup',
    restoreDescription: 'See what it holds before you confirm',
    contentsTitle: 'What a backup holds',
    contents: {
      scans: { title: 'Scans', description: 'Their text and the pictures of their pages' },
      reading: { title: 'Your places', description: 'Bookmarks, history and where you stopped' },
      preferences: { title: 'Your set-up', description: 'Cycles, settings, keys and library arrangement' },
    },
    contentsNote: 'Downloaded books and voices are left out, since you can download them again.',
    progress: { saving: 'Making the backup', checking: 'Checking the file', restoring: 'Restoring' },
    progressNotes: {
      saving: 'Stay on this screen, then choose where to keep it.',
      checking: 'Nothing changes until you confirm.',
      restoring: 'If you cancel, nothing changes.',
    },
    shared: {
      title: 'Backup made',
      message: 'The file is {{size}}. It protects you once it is saved somewhere other than this phone.',
      again: 'Save another copy',
    },
    question: 'Restore the backup of {{date}}?',
    questionMessage: 'It replaces what is on this phone now. That cannot be undone.',
    categories: {
      scans: 'Scans',
      pages: 'Scanned pages',
      bookmarks: 'Bookmarks',
      positions: 'Places where you stopped',
      history: 'History',
      cycles: 'Cycles that you changed',
      keys: 'Assigned keys',
      arrangement: 'Library changes',
    },
    counts: '{{backupCount}}\u00A0in the backup, {{phoneCount}}\u00A0on this phone',
    settingsReplaced: 'Replaced by those in the backup',
    pictures: 'Pictures of pages',
    noPictures: 'None in this backup. Those on this phone are deleted.',
    downloadsKept: 'Downloaded books and voices stay as they are.',
    confirm: 'Restore',
    restored: {
      title: 'Backup restored',
      message:
        'Everything is back as it was. A scan that was waiting to be sent needs your confirmation again.',
    },
    chooseFile: 'Choose a file',
    unchanged: 'Nothing on your phone has changed.',
    restoreFailures: {
      notBackup: {
        title: 'Not a Nekudot backup',
        message: 'Choose the file as Nekudot saved it, still zipped.',
      },
      damaged: {
        title: 'This backup is damaged',
        message: 'It was cut short or altered. Copy it again, or choose another.',
      },
      newerVersion: {
        title: 'Update Nekudot first',
        message: 'This backup was made by a newer version of the app.',
      },
      tooLarge: { title: 'This file is too large', message: 'A backup can hold up to {{limit}} MB.' },
      storage: { title: 'Not enough space', message: 'Free some space on your phone and try again.' },
    },
    saveFailures: {
      tooLarge: {
        title: 'Too large for one file',
        message:
          'A backup can hold up to {{limit}} MB. Without the pictures of your scans, it still holds their text and everything else.',
      },
      storage: { title: 'No backup was made', message: 'Free some space on your phone and try again.' },
      unverified: {
        title: 'No backup was made',
        message: 'The file did not pass its check, so it was deleted. Please try again.',
      },
    },
  },
  he: {
    title: 'גיבוי',
    description: 'שמירת הנתונים בקובץ, ושחזור ממנו',
    introduction: 'הנתונים נמצאים בטלפון הזה בלבד. גיבוי שומר עליהם, ומעביר אותם לטלפון חדש.',
    save: 'שמירת גיבוי',
    saveDescription: 'קובץ אחד, לשמירה מחוץ לטלפון',
    saveWithoutPictures: 'שמירה בלי תמונות',
    restore: 'שחזור מגיבוי',
    restoreDescription: 'תוכן הגיבוי יוצג לפני האישור',
    contentsTitle: 'מה נכלל בגיבוי',
    contents: {
      scans: { title: 'סריקות', description: 'הטקסט ותמונות העמודים' },
      reading: { title: 'מקומות הקריאה', description: 'סימניות, היסטוריה והמקום שבו הפסקת' },
      preferences: { title: 'התאמות אישיות', description: 'סבבים, הגדרות, מקשים וסדר הספרייה' },
    },
    contentsNote: 'ספרים וקולות שהורדו אינם נכללים, כי אפשר להוריד אותם שוב.',
    progress: { saving: 'הכנת הגיבוי', checking: 'בדיקת הקובץ', restoring: 'שחזור' },
    progressNotes: {
      saving: 'יש להישאר במסך הזה, ואז לבחור היכן לשמור את הקובץ.',
      checking: 'דבר לא ישתנה לפני האישור.',
      restoring: 'אם יבוטל השחזור, דבר לא ישתנה.',
    },
    shared: {
      title: 'הגיבוי מוכן',
      message: 'גודל הקובץ {{size}}. הוא מגן על הנתונים רק כשהוא שמור מחוץ לטלפון הזה.',
      again: 'שמירת עותק נוסף',
    },
    question: 'לשחזר את הגיבוי מ־{{date}}?',
    questionMessage: 'הגיבוי יחליף את מה שיש עכשיו בטלפון, ואי אפשר לבטל זאת.',
    categories: {
      scans: 'סריקות',
      pages: 'עמודים סרוקים',
      bookmarks: 'סימניות',
      positions: 'מקומות קריאה והאזנה',
      history: 'היסטוריה',
      cycles: 'סבבים ששונו',
      keys: 'מקשים אישיים',
      arrangement: 'שינויים בספרייה',
    },
    counts: 'בגיבוי {{backupCount}}, בטלפון {{phoneCount}}',
    settingsReplaced: 'יוחלפו באלה שבגיבוי',
    pictures: 'תמונות העמודים',
    noPictures: 'אינן בגיבוי הזה. אלה שבטלפון יימחקו.',
    downloadsKept: 'ספרים וקולות שהורדו נשארים כמו שהם.',
    confirm: 'שחזור',
    restored: {
      title: 'הגיבוי שוחזר',
      message: 'הכול חזר למקומו. סריקה שהמתינה לשליחה תישלח רק לאחר אישור חדש.',
    },
    chooseFile: 'בחירת קובץ',
    unchanged: 'דבר לא השתנה בטלפון.',
    restoreFailures: {
      notBackup: {
        title: 'זה אינו גיבוי של ״נקודות״',
        message: 'יש לבחור את הקובץ כפי שנשמר, בלי לחלץ אותו.',
      },
      damaged: {
        title: 'הגיבוי פגום',
        message: 'הקובץ אינו שלם, או שנעשה בו שינוי. אפשר להעתיק אותו שוב, או לבחור גיבוי אחר.',
      },
      newerVersion: { title: 'יש לעדכן את האפליקציה', message: 'הגיבוי הזה נוצר בגרסה חדשה יותר.' },
      tooLarge: { title: 'הקובץ גדול מדי', message: 'גיבוי יכול להכיל עד {{limit}} מ״ב.' },
      storage: { title: 'אין די מקום', message: 'יש לפנות מקום בטלפון ולנסות שוב.' },
    },
    saveFailures: {
      tooLarge: {
        title: 'גדול מדי לקובץ אחד',
        message:
          'גיבוי יכול להכיל עד {{limit}} מ״ב. גם בלי תמונות העמודים הוא יכלול את הטקסט של הסריקות ואת כל השאר.',
      },
      storage: { title: 'הגיבוי לא נוצר', message: 'יש לפנות מקום בטלפון ולנסות שוב.' },
      unverified: { title: 'הגיבוי לא נוצר', message: 'הקובץ לא עבר את הבדיקה, ולכן נמחק. נא לנסות שוב.' },
    },
  },
});
