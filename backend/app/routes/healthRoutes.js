import * as v from 'valibot';

export async function healthRoutes(app) {
  app.get('/health', {
    logLevel: 'warn',
    schema: {
      summary: 'Report readiness: 503 while the database is unavailable',
      response: { 200: v.object({ status: v.literal('ok') }) },
    },
    async handler() {
      await app.services.maintenance.checkDatabase();
      return { status: 'ok' };
    },
  });
}
