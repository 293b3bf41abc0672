// Log fields are allowlisted. URLs hold coordinates and typed cities, and the error messages of pg,
// nodemailer and the weather sources quote their input, so neither is ever logged.
import { LogController } from 'fastify';

function serializeError(error) {
  const stack = String(error.stack);
  return {
    type: error.name,
    code: error.code,
    responseCode: error.responseCode,
    stack: stack.slice(stack.indexOf(error.message) + String(error.message).length).match(/(?<=^ +at ).+/gm),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLoggingOptions(loggerOptions) {
  return {
    logger: { ...loggerOptions, serializers: { err: serializeError, req: serializeRequest } },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

export function logResponse(request, reply, done) {
  request.log.info(
    { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
    'Request completed',
  );
  done();
}
