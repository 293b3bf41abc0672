export const SIGN_IN_ERROR_MESSAGES = {
  mail_unavailable: 'We couldn’t send the email. Check the address, or try again in a few minutes.',
  wrong_code: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code no longer works. Send a new one.',
  invalid_id_token: 'That sign-in couldn’t be verified. Try again, or use your email.',
  provider_not_configured: 'That way of signing in isn’t available. Use your email instead.',
  provider_unavailable: 'That service isn’t answering. Try again, or use your email.',
  ERR_WEB_BROWSER_BLOCKED: 'Your browser blocked the sign-in window. Allow pop-ups and try again.',
};
