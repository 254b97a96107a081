import { UserFacingError } from 'domain/errors';

/** A file cannot be imported because of its size or content. The message names the cause. */
export class UnsupportedFileError extends UserFacingError {
  name = 'UnsupportedFileError';
}
