/** An expected failure whose message is written for the user. */
export class UserFacingError extends Error {
  name = 'UserFacingError';
}

/** The record that an action refers to does not exist. Repeating the action cannot succeed. */
export class RecordNotFoundError extends UserFacingError {
  name = 'RecordNotFoundError';

  constructor(recordLabel) {
    super(`This ${recordLabel} was deleted, so nothing was saved.`);
  }
}

/** Returns the text to show for an error that an action rejected with. */
export function getErrorMessage(error) {
  return error instanceof UserFacingError ? error.message : 'Something went wrong, and nothing was changed. Try again.';
}

/** Returns schema.parse(value), or throws a UserFacingError with the message of the first issue. */
export function parseOrThrow(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new UserFacingError(result.error.issues[0].message, { cause: result.error });
  }
  return result.data;
}
