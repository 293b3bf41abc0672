import { MINUTE_MS } from '@noonring/core';
import { deleteExpiredRows, pingDatabase } from '../models/maintenanceModel.js';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

export function createMaintenanceService({ database, clock, logger }) {
  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database, clock.getNow()).catch((error) =>
      logger.warn({ err: error }, 'Deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS);

  return { checkDatabase: () => pingDatabase(database), stopCleanup: () => clearInterval(cleanupTimer) };
}
