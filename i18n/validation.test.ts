import { z } from 'zod';

import { createDecimalSchema, createTextSchema, emailSchema, translateIssue } from './validation';

function getMessage(schema: z.ZodType, input: unknown) {
  return schema.safeParse(input, { error: translateIssue }).error?.issues[0]?.message;
}

test('normalizes the case and surrounding spaces of an email address', () => {
  expect(emailSchema.parse(' Jana@Example.COM ')).toBe('jana@example.com');
});

test('treats text of only spaces and NUL as missing', () => {
  expect(getMessage(createTextSchema({ minLength: 1, maxLength: 9 }), ' \0 ')).toBe(
    'This is required.',
  );
});

test('counts an emoji as one character, as the server does', () => {
  expect(getMessage(createTextSchema({ minLength: 3, maxLength: 9 }), '🚧🚧')).toBe(
    'Use at least 3 characters.',
  );
});

test('names both readings of an ambiguous number', () => {
  expect(getMessage(createDecimalSchema(z.number()), '1,500')).toBe(
    '“1,500” can be read two ways. Enter 1500 or 1,5.',
  );
});

test('parses an empty optional number as null', () => {
  expect(createDecimalSchema(z.number().nullable()).parse('')).toBeNull();
});

test('names the limit that a number exceeds', () => {
  expect(getMessage(createDecimalSchema(z.number().max(100)), '100,5')).toBe('Enter 100 or less.');
});
