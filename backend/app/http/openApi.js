import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';

const { version } = createRequire(import.meta.url)('../../package.json');
const errorSchema = v.object({ code: v.string(), message: v.string() });

/** Converts each defined valibot schema in `schemas`. Checks with no JSON Schema form are omitted. */
function convertSchemas(schemas) {
  return Object.fromEntries(
    Object.entries(schemas)
      .filter(([, schema]) => schema)
      .map(([key, schema]) => {
        const { $schema, ...jsonSchema } = toJsonSchema(schema, { errorMode: 'ignore', typeMode: 'input' });
        return [key, jsonSchema];
      }),
  );
}

function convertRoute({ url, schema: { body, params, querystring, response, ...annotations } = {} }) {
  return {
    url,
    schema: {
      ...annotations,
      ...convertSchemas({ body, params, querystring }),
      response: convertSchemas({ ...response, default: errorSchema }),
    },
  };
}

export async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Noonring API', version },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: convertRoute,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
