import type { Scenes } from '../AppDriver';

export const SETTINGS_SCENES: Scenes = {
  settings: (app) => app.openSettings(),
  appearance: (app) => app.openSettings(app.t('settings.appearance')),
  typeface: (app) => app.openSettings(app.t('settings.appearance'), app.t('settings.typeface')),
  language: (app) => app.openSettings(app.t('settings.language')),
  about: (app) => app.openSettings(app.t('about.title')),
  license: (app) => app.openSettings(app.t('about.title'), 'OFL-1.1'),
};
