import * as v from 'valibot';
import { ApiError } from '../errors.js';

function describeIssue(issue, httpPart) {
  const field = v.getDotPath(issue);
  if (issue.type !== 'object') return `${field}: ${issue.message}`;
  return field ? `${field}: Required.` : `${httpPart}: Expected an object.`;
}

/** HTTP clients often send a default Content-Type with no body, which Fastify would reject. */
function ignoreEmptyBodyType({ method, raw: { headers } }, reply, done) {
  const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
  if (method !== 'GET' && !hasBody) delete headers['content-type'];
  done();
}

/** Makes routes accept valibot schemas. Response schemas only document the API. */
export function registerValidation(app) {
  app.setValidatorCompiler(({ schema, httpPart }) => (input) => {
    const { output, issues } = v.safeParse(schema, input, { abortEarly: true });
    return issues
      ? { error: new ApiError('invalid_request', describeIssue(issues[0], httpPart)) }
      : { value: output };
  });
  app.addHook('onRequest', ignoreEmptyBodyType);
  app.removeContentTypeParser('text/plain');
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
}
