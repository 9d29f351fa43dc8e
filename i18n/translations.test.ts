import * as de from './de';
import * as en from './en';
import { getErrorMessage } from './getErrorMessage';

function listPlaceholders(node: unknown, path: string): [string, string[]][] {
  if (typeof node === 'string') {
    return [[path, [...new Set(node.match(/{{.+?}}/g))].sort()]];
  }
  return Object.entries(node as object).flatMap(([key, child]) =>
    listPlaceholders(child, `${path}.${key}`),
  );
}

test('German has the keys and placeholders of English', () => {
  expect(Object.fromEntries(listPlaceholders(de, ''))).toEqual(
    Object.fromEntries(listPlaceholders(en, '')),
  );
});

test('translates an error by its code', () => {
  expect(getErrorMessage({ code: 'invalid_credentials' })).toBe(
    'Email or password is not correct.',
  );
});

test('hides the message of an unexpected error', () => {
  expect(getErrorMessage(new Error('SQLITE_CORRUPT'))).toBe(en.errors.unknown);
});
