import { create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** `code` is the backend's, "network" when no response arrived, or "server" for a response without one. */
function toApiError({ response, message }) {
  return Object.assign(new Error(response?.data?.message ?? message), {
    code: response ? (response.data?.code ?? 'server') : 'network',
    status: response?.status ?? null,
    retryAfterSeconds: Number(response?.headers['retry-after']) || null,
  });
}

/** Returns axios's request methods bound to `baseURL`. They resolve to the response body. */
export function createClient(baseURL) {
  let instance;

  async function sendRequest(config) {
    // Created at the first request, so that a launch does not wait for axios to load.
    instance ??= createAxios({ baseURL, timeout: REQUEST_TIMEOUT_MS });
    try {
      return (await instance.request(config)).data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  return {
    get: (url, config) => sendRequest({ method: 'get', url, ...config }),
    delete: (url, config) => sendRequest({ method: 'delete', url, ...config }),
    post: (url, data, config) => sendRequest({ method: 'post', url, data, ...config }),
    put: (url, data, config) => sendRequest({ method: 'put', url, data, ...config }),
  };
}

export function buildAuthorization(token) {
  return { headers: { Authorization: `Bearer ${token}` } };
}
