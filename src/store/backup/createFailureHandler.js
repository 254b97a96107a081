import { UserFacingError } from 'domain/errors';

export const FREE_SPACE_HINT = 'Check your phone’s free space and try again.';

/** Returns a rejection handler that calls logFailure and throws a UserFacingError with userMessage. */
export function createFailureHandler(logFailure, userMessage) {
  return (error) => {
    logFailure();
    throw new UserFacingError(userMessage, { cause: error });
  };
}
