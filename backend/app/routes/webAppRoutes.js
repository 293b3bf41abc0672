import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { ApiError } from '../errors.js';

const CONTENT_HASHED_PATH = /^(_expo[/\\]static|assets)[/\\]/;
const ASSET_URL = /^\/(_expo|assets)\//;

function isPageRequest({ method, headers, url }) {
  return ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html') && !ASSET_URL.test(url);
}

/** Serves the web build, with index.html for the paths that the single-page app resolves itself. */
export async function webAppRoutes(app, { staticDirectory }) {
  const hasWebBuild = staticDirectory !== undefined && existsSync(staticDirectory);

  app.setNotFoundHandler((request, reply) => {
    if (hasWebBuild && isPageRequest(request)) return reply.sendFile('index.html');
    throw new ApiError('not_found', 'No route or file matches this method and path.');
  });

  if (staticDirectory && !hasWebBuild) {
    app.log.warn('No web build found, so only the API is served. Run "npm run build" to create it.');
  }
  if (!hasWebBuild) return;
  await app.register(fastifyStatic, {
    root: staticDirectory,
    preCompressed: true,
    setHeaders(reply, filePath) {
      const isImmutable = CONTENT_HASHED_PATH.test(path.relative(staticDirectory, filePath));
      reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
