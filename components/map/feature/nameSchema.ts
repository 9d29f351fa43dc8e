import { z } from 'zod';

const MAX_NAME_LENGTH = 200;

/** The name of a feature or of a building's unit. */
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
