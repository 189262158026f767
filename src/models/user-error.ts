/** An error whose message is written for the user and can be shown as it is. */
export class UserError extends Error {
  override name = 'UserError';
}

/** Returns the message of a `UserError`, and `defaultMessage` for any other error. */
export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserError ? error.message : defaultMessage;
}
