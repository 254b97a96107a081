import * as z from 'zod';

/** Yields trimmed text, or '' for null or an absent field. */
export const textSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() ?? '');
