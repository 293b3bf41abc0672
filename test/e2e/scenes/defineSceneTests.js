import { test } from '../fixtures.js';
import { CORE_SCENES } from './coreScenes.js';
import { PLUS_SCENES } from './plusScenes.js';
import { WIDGET_SCENES } from './widgetScenes.js';

const SCENE_TIMEOUT_MS = 300_000;

/** Defines one test per scene. Together they call `inspectScreen(page, screenName)` for every screen and state. */
export function defineSceneTests(inspectScreen) {
  for (const [sceneName, playScene] of Object.entries({ ...CORE_SCENES, ...PLUS_SCENES, ...WIDGET_SCENES })) {
    test(sceneName, async ({ app, page, clock, weather, smtp }) => {
      async function captureScreen(screenName, { scrollToEnd } = {}) {
        await page.mouse.move(0, 0);
        if (scrollToEnd)
          await page
            .getByRole('main')
            .locator('div')
            .evaluateAll((elements) =>
              elements.forEach((element) => (element.scrollTop = element.scrollHeight)),
            );
        await page.evaluate(
          () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 100))),
        );
        await inspectScreen(page, screenName);
      }

      test.setTimeout(SCENE_TIMEOUT_MS);
      await playScene({ app, page, clock, weather, smtp, captureScreen });
    });
  }
}
