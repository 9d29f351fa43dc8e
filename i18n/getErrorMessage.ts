import { i18n } from '.';
import { errors } from './en/errors';

function isKnownCode(code: unknown): code is keyof typeof errors {
  return typeof code === 'string' && Object.hasOwn(errors, code);
}

/** Translates an error's `code`, or a bare code. Technical messages never reach the user. */
export function getErrorMessage(error: unknown): string {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : error;
  return i18n.t(`errors.${isKnownCode(code) ? code : 'unknown'}`);
}
