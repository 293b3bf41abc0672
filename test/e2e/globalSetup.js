import { buildWebApp } from '../../scripts/webBuild.js';
import { WEB_BUILD_DIRECTORY } from '../support/appDriver.js';
import { createTestDatabase } from '../support/database.js';

/** Builds the production web app, unless REUSE_WEB_BUILD is set, and creates the database that all tests share. */
export default async function setUpTests() {
  if (!process.env.REUSE_WEB_BUILD) await buildWebApp({ outputDirectory: WEB_BUILD_DIRECTORY });
  const database = await createTestDatabase({ cities: 'major' });
  process.env.E2E_DATABASE_URL = database.url;
  return database.drop;
}
