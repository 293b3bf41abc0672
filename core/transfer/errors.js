/** Returns an Error with a `code`, from which a screen chooses the text that the user sees. */
export function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}
