import { createHmac } from 'node:crypto';

/** Returns keyed hash functions. Without `secret`, a database dump cannot be searched by brute force. */
export function createHasher(secret) {
  const hashParts = (...parts) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
  return {
    hashEmail: (email) => hashParts('email', email),
    hashIpAddress: (ipAddress) => hashParts('ip', ipAddress),
    hashCode: (email, code) => hashParts('code', email, code),
  };
}
