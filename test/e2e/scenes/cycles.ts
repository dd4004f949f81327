import { selectByLanguage } from '@/domain/language';

import type { Scenes } from '../AppDriver';

export const CYCLE_SCENES: Scenes = {
  cycles: (app) => app.openSettings(app.t('cycles.title')),
  async 'cycle-editor'(app) {
    await app.editCycle(2);
    await app.press(app.t('cycles.deleteLayer', { name: selectByLanguage(app.language, 'Ran', 'ר״ן') }));
  },
  async 'cycle-editor-rename'(app) {
    await app.editCycle(1);
    await app.press(app.t('layers.translation'));
  },
  'cycle-editor-empty': (app) => app.editCycle(6),
  async 'layer-picker'(app) {
    await app.startReading('genesis');
    await app.press(app.t('cycles.edit', { slot: 1 }));
    await app.press(app.t('cycles.addLayer'));
  },
};
