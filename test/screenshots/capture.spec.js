import path from 'node:path';
import { test } from '../e2e/fixtures.js';
import { defineSceneTests } from '../e2e/scenes/defineSceneTests.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');

defineSceneTests((page, screenName) =>
  page.screenshot({ path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${screenName}.png`) }),
);
