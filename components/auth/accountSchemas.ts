import { z } from 'zod';

import { createTextSchema } from '@/i18n/validation';

export const MIN_PASSWORD_LENGTH = 10;

export const displayNameSchema = createTextSchema({ minLength: 1, maxLength: 200 });
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(256);
