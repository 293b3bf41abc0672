// Operator command: npm run plus -- grant|revoke <email>
import { emailSchema } from '@noonring/core';
import * as v from 'valibot';
import { checkConnection, createDatabase } from './app/database.js';
import { CommandError, exitWithError } from './app/errors.js';
import { createEntitlementService } from './app/services/accounts/entitlementService.js';
import { systemClock } from './app/services/clock.js';
import { loadEnvironment, parseSettings } from './app/settings.js';

async function runCommand([action, emailInput, ...extraArguments]) {
  const { success, output: email } = v.safeParse(emailSchema, emailInput);
  if (!['grant', 'revoke'].includes(action) || !success || extraArguments.length > 0) {
    throw new CommandError('Usage: npm run plus -- grant|revoke <email>');
  }
  const { DATABASE_URL } = parseSettings(loadEnvironment(), ['DATABASE_URL']);
  await checkConnection(DATABASE_URL);
  const database = createDatabase(DATABASE_URL);
  const isGranted = action === 'grant';
  const hasAccount = await createEntitlementService({ database, clock: systemClock }).setGrant(
    email,
    isGranted,
  );
  await database.close();
  if (!hasAccount) throw new CommandError(`No account has the email address ${email}.`);
  console.log(isGranted ? `Granted Noonring Plus to ${email}.` : `Revoked Noonring Plus from ${email}.`);
}

await runCommand(process.argv.slice(2)).catch(exitWithError);
