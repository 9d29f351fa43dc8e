import { z } from 'zod';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  canCreateProjects: z.boolean(),
  hasPassword: z.boolean(),
});

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

export type CurrentUser = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
