import { test as baseTest } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';

/** Drives the preview by role and visible text. A `key` parameter is a dictionary key. */
function createPreviewPage(page, language) {
  const { t } = createI18n(language);
  const getControl = (role, key, options?) =>
    page.getByRole(role, { name: t(key, options), exact: true });

  const app = {
    page,
    t,
    async open(scenario = 'samples', origin = '') {
      await page.goto(`${origin}/?scenario=${scenario}`);
      await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
    },
    pressButton: key => getControl('button', key).click(),
    selectOption: key => getControl('radio', key).click(),
    selectTab: key => getControl('tab', `serverDetail.${key}`).click(),
    fillField: (key, text) => getControl('textbox', key).fill(text),
    /** Presses the row whose accessible name contains `text`. */
    pressRow: text => page.getByRole('button', { name: text }).first().click(),
    waitForText: (key, options?) =>
      page.getByText(t(key, options)).filter({ visible: true }).first().waitFor(),
    async dragElement(locator, { x = 0, y = 0 }) {
      await locator.hover();
      const box = await locator.boundingBox();
      await page.mouse.down();
      await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
      await page.mouse.up();
    },

    addFault: fault =>
      page.evaluate(
        fields => window.kalitPreview.servers.forEach(server => server.addFault(fields)),
        fault,
      ),
    setFault: name => page.evaluate(faultName => window.kalitPreview.setFault(faultName), name),
    goOffline: () => page.evaluate(() => window.kalitPreview.platform.setOnline(false)),
    updateFirstServer: changes =>
      page.evaluate(
        fields => void Object.assign(window.kalitPreview.servers[0].state, fields),
        changes,
      ),
    getConfiguration: serverName =>
      page.evaluate(name => {
        const { state } = window.kalitPreview.servers.find(server => server.state.name === name);
        return { apiUrl: state.apiUrl, certSha256: state.certSha256 };
      }, serverName),

    async pasteConfiguration(configuration) {
      await app.pressButton('addServer.title');
      await app.fillField('addServer.configuration', JSON.stringify(configuration));
    },
    async addServer(configuration) {
      await app.pasteConfiguration(configuration);
      await app.pressButton('addServer.title');
    },
    async addKey(name) {
      await app.pressButton('addKey.action');
      await app.fillField('addKey.name', name);
      await app.pressButton('addKey.submit');
      await app.waitForText('addKey.created');
    },
    async renameKey(name) {
      await app.pressButton('keyDetail.rename');
      await app.fillField('common.name', name);
      await page.keyboard.press('Enter');
      await app.waitForText('keyDetail.renamed');
    },
    async setKeyLimit(text) {
      await app.pressRow(t('limit.title'));
      await app.fillField('limit.amount', text);
      await page.keyboard.press('Enter');
      await app.waitForText('limit.saved');
    },
    async deleteKey() {
      await app.pressButton('keyDetail.delete');
      await app.pressButton('common.delete');
      await app.waitForText('keyDetail.deleted');
    },
  };
  return app;
}

export const test = baseTest.extend({
  app: ({ page, locale }, provide) => provide(createPreviewPage(page, locale)),
});
