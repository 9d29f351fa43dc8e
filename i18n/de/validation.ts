import type { validation as english } from '../en/validation';
import type { Translation } from '../types';

export const validation: Translation<typeof english> = {
  required: 'Bitte ausfüllen.',
  invalid: 'Bitte prüfen Sie diese Eingabe.',
  email: 'Geben Sie eine E-Mail-Adresse wie name@firma.de ein.',
  tooShort: 'Verwenden Sie mindestens {{count}} Zeichen.',
  tooLong: 'Verwenden Sie höchstens {{count}} Zeichen.',
  atLeast: 'Geben Sie mindestens {{limit}} ein.',
  greaterThan: 'Geben Sie mehr als {{limit}} ein.',
  atMost: 'Geben Sie höchstens {{limit}} ein.',
  lessThan: 'Geben Sie weniger als {{limit}} ein.',
  number: 'Geben Sie eine Zahl ein, etwa 12,5.',
  integer: 'Geben Sie eine ganze Zahl ein.',
  ambiguousNumber: '„{{text}}“ ist mehrdeutig. Geben Sie {{whole}} oder {{decimal}} ein.',
};
