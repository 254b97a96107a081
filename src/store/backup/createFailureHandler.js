import { UserFacingError } from 'domain/errors';

export const FREE_SPACE_HINT = 'Check your phone’s free space and try again.';

/** Returns a rejection handler that logs logMessage and throws a UserFacingError with userMessage. */
export function createFailureHandler(log, logMessage, userMessage) {
  return (error) => {
    log.error(logMessage);
    throw new UserFacingError(userMessage, { cause: error });
  };
}
