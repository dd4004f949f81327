/** Misprints in hebcal's Kitzur table, each corrected from the days before and after it. `E` is the last se'if. */
export const KITZUR_CORRECTIONS: Record<string, string> = {
  '133:27-4:1': '133:27-134:1',
  '98:33-98:32': '98:23-98:32',
  '5:9-6:16': '5:9-5:16',
  '6:17-6:3': '5:17-6:3',
  '104:1-105:E': '105:1-106:E',
  '80:267-80:35': '80:27-80:35',
  '123:3-1234:3': '123:3-124:3',
  '11:1-17:7': '17:1-17:7',
  '17-8:18': '17:8-18:2',
  '50:1-10': '50:1-50:10',
  '55:2-56': '55:2-56:4',
};
