import { cityQuerySchema, citySchema, snapshotSchema, uvQuerySchema } from '@noonring/core';
import * as v from 'valibot';

export async function uvRoutes(app) {
  const { services } = app;

  app.get('/uv', {
    schema: {
      summary: 'Get the UV snapshot for lat and lon, or for a city',
      querystring: uvQuerySchema,
      response: { 200: snapshotSchema },
    },
    async handler({ query }, reply) {
      const snapshotJson = await (query.city === undefined
        ? services.uv.getSnapshotJsonByCoordinates(query)
        : services.uv.getSnapshotJsonByCity(query.city));
      reply.type('application/json; charset=utf-8');
      return snapshotJson;
    },
  });

  app.get('/cities', {
    schema: {
      summary: 'Suggest cities for a partial or misspelt name',
      querystring: v.object({ query: cityQuerySchema }),
      response: { 200: v.array(citySchema) },
    },
    handler: ({ query }) => services.citySearch.suggestCities(query.query),
  });
}
