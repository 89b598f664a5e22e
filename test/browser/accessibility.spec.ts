import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './previewPage';
import { SCENES, showScene } from './scenes';

const CONTROL_SELECTOR =
  ':is(input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]):visible';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)} ${nodes[0].failureSummary}`);
}

function findSmallTouchTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(controls =>
      controls
        .filter(control => control.offsetWidth < 44 || control.offsetHeight < 44)
        .map(
          control => `touch target below 44 points: ${control.ariaLabel ?? control.textContent}`,
        ),
    );
}

// Text that is fading in or out would fail the contrast check.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, steps] of Object.entries(SCENES)) {
  test(`${name} is accessible`, async ({ app, page }) => {
    await showScene(app, steps);

    expect([
      ...(await findSeriousViolations(page)),
      ...(await findSmallTouchTargets(page)),
    ]).toEqual([]);
  });
}
