/** A weather source failure. `code` is loggable: it never quotes the request or the response. */
export class WeatherSourceError extends Error {
  name = 'WeatherSourceError';

  constructor(code, { retryAfterMs } = {}) {
    super(`Weather source failure: ${code}`);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
