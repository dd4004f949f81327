import type { Scenes } from '../AppDriver';

export const SEARCH_SCENES: Scenes = {
  'search-empty': (app) => app.press(app.t('search.title')),
  async search(app) {
    await app.search(app.t('search.examples.daf'));
    await app.waitForHeading(app.t('search.goTo'));
  },
  async 'search-no-result'(app) {
    await app.search('קקקק זזזז');
    await app.page.getByText(app.t('search.noNames')).waitFor();
  },
  async 'search-words'(app) {
    await app.downloadGenesis();
    await app.search('יהי אור');
    await app.page
      .getByRole('button', { name: /:(3|ג׳),/ })
      .first()
      .scrollIntoViewIfNeeded();
  },
};
