import { buildWebApp } from '../../scripts/webBuild.js';
import { WEB_BUILD_DIRECTORY } from '../support/appDriver.js';
import { createTestDatabase } from '../support/database.js';

/** Builds the production web app and creates the database that all tests share. */
export default async function setUpTests() {
  await buildWebApp({ outputDirectory: WEB_BUILD_DIRECTORY });
  const database = await createTestDatabase({ cities: 'major' });
  process.env.E2E_DATABASE_URL = database.url;
  return database.drop;
}
