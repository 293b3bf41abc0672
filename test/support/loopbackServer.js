import { once } from 'node:events';
import { createServer } from 'node:http';

/** Starts an HTTP server on a free loopback port. `handleRequest` can be replaced while it runs. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer((request, response) => {
    controls.requests.push({ url: new URL(request.url, controls.url), headers: request.headers });
    controls.handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const controls = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    handleRequest,
    stop: () => server.close().closeAllConnections(),
  };
  return controls;
}

/** Returns a request handler that sends `body`, as JSON unless it is a string. */
export function respondWith(body, statusCode = 200, headers = {}) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return (request, response) => response.writeHead(statusCode, headers).end(text);
}
