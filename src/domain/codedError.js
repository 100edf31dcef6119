/** An error that screens turn into a message by its `code` and `details`. */
export const codedError = (code, details = {}, cause) =>
  Object.assign(new Error(code, { cause }), { code, details });
