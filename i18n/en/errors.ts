export const errors = {
  unknown: 'Something went wrong. Please try again.',
} as const;
