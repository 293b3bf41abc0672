import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** `code` is the backend's, "network" when no response arrived, or "server" for a response without one. */
function toApiError({ response, message }) {
  return Object.assign(new Error(response?.data?.message ?? message), {
    code: response ? (response.data?.code ?? 'server') : 'network',
    status: response?.status ?? null,
    retryAfterSeconds: Number(response?.headers['retry-after']) || null,
  });
}

/** Returns an axios instance whose requests resolve to the response body. */
export function createClient(baseURL) {
  const client = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(
    (response) => response.data,
    (error) => Promise.reject(toApiError(error)),
  );
  return client;
}

export function buildAuthorization(token) {
  return { headers: { Authorization: `Bearer ${token}` } };
}
