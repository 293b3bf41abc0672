import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures.js';
import { defineSceneTests } from './scenes/defineSceneTests.js';

/** Runs in the page. Returns the text that leaves the viewport and the controls smaller than 44 px. */
function findLayoutDefects() {
  const listExposedElements = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const clippedElements = listExposedElements('[dir="auto"]').filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (
      left < -1 ||
      right > innerWidth + 1 ||
      (element.scrollWidth > element.clientWidth + 1 && element.tagName !== 'INPUT')
    );
  });
  const smallElements = listExposedElements(
    'button, input, a, [role="radio"], [role="switch"], [role="tab"]',
  ).filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  return [...clippedElements, ...smallElements].map((element) => element.textContent || element.ariaLabel);
}

async function inspectScreen(page, screenName) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, screenName).toEqual([]);
  expect.soft(await page.evaluate(findLayoutDefects), screenName).toEqual([]);
  expect
    .soft(await page.locator('body').innerText(), screenName)
    .not.toMatch(/\b(safe|waterproof|sunblock|undefined|NaN|null)\b/i);
}

for (const [colorScheme, viewport] of [
  ['light', { width: 320, height: 640 }],
  ['dark', { width: 1280, height: 800 }],
]) {
  test.describe(`no serious axe violation, clipped text or small control at ${viewport.width} px, ${colorScheme}`, () => {
    test.use({ colorScheme, viewport });
    defineSceneTests(inspectScreen);
  });
}
