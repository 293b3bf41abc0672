import { createDatabase } from '../database.js';
import { createAccountService } from './accounts/accountService.js';
import { createEmailSignInService } from './accounts/emailSignInService.js';
import { createEntitlementService } from './accounts/entitlementService.js';
import { createHasher } from './accounts/hasher.js';
import { createOauthSignInService } from './accounts/oauthSignInService.js';
import { createTokenService } from './accounts/tokenService.js';
import { createCitySearchService } from './cities/citySearchService.js';
import { createLocationService } from './cities/locationService.js';
import { createMaintenanceService } from './maintenanceService.js';
import { createUvService } from './weather/uvService.js';

export function createServices({ settings, adapters, logger }) {
  const database = createDatabase(settings.DATABASE_URL);
  const dependencies = { ...adapters, database, logger, hasher: createHasher(settings.TOKEN_SECRET) };
  const citySearch = createCitySearchService(dependencies);
  const locations = createLocationService(dependencies);
  const tokens = createTokenService({ ...dependencies, secret: settings.TOKEN_SECRET });
  const maintenance = createMaintenanceService(dependencies);
  return {
    citySearch,
    locations,
    tokens,
    maintenance,
    uv: createUvService({ ...dependencies, citySearch, locations }),
    emailSignIn: createEmailSignInService({ ...dependencies, tokens }),
    oauthSignIn: createOauthSignInService({ ...dependencies, tokens }),
    accounts: createAccountService(dependencies),
    entitlements: createEntitlementService(dependencies),
    async close() {
      maintenance.stopCleanup();
      await database.close();
    },
  };
}
