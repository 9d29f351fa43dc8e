export const validation = {
  required: 'This is required.',
  invalid: 'Please check this entry.',
  email: 'Enter an email address like name@company.com.',
  tooShort: 'Use at least {{count}} characters.',
  tooLong: 'Use at most {{count}} characters.',
  atLeast: 'Enter {{limit}} or more.',
  greaterThan: 'Enter more than {{limit}}.',
  atMost: 'Enter {{limit}} or less.',
  lessThan: 'Enter less than {{limit}}.',
  number: 'Enter a number, such as 12.5.',
  integer: 'Enter a whole number.',
  ambiguousNumber: '“{{text}}” can be read two ways. Enter {{whole}} or {{decimal}}.',
} as const;
