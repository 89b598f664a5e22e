import { KEY_SCENES } from './keyScenes';
import { METRICS_SCENES } from './metricsScenes';
import { SERVER_SCENES } from './serverScenes';

/** Covers a few simulated round trips and the longest transition. */
const SETTLE_DURATION_MS = 1200;

/** Every screen and state of the app, by name. */
export const SCENES = { ...SERVER_SCENES, ...KEY_SCENES, ...METRICS_SCENES };

export async function showScene(app, steps) {
  for (const runStep of steps) {
    await runStep(app);
  }
  await app.page.waitForTimeout(SETTLE_DURATION_MS);
}
