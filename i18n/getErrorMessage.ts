import { i18n } from '.';
import { errors } from './en/errors';

function isKnownCode(code: unknown): code is keyof typeof errors {
  return typeof code === 'string' && Object.hasOwn(errors, code);
}

/** Translates an error's `code`, or a bare code. Technical messages never reach the user. */
export function getErrorMessage(error: unknown): string {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : error;
  if (isKnownCode(code)) return i18n.t(`errors.${code}`);
  // Drizzle wraps the errors of its driver.
  if (error instanceof Error && error.cause) return getErrorMessage(error.cause);
  return i18n.t('errors.unknown');
}
