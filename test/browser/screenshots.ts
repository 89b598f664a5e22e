import { test } from './previewPage';
import { SCENES, showScene } from './scenes';

const INSETS_BY_VIEWPORT_WIDTH = { 390: { top: 47, bottom: 26 }, 320: { top: 20, bottom: 0 } };

for (const [name, steps] of Object.entries(SCENES)) {
  test(name, async ({ app, page, context, locale, viewport }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: INSETS_BY_VIEWPORT_WIDTH[viewport.width],
    });

    await showScene(app, steps);

    await page.screenshot({ path: `screenshots/${locale}/${name}.png` });
  });
}
