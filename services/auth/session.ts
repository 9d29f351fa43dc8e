export type { Account as CurrentUser, SessionResponse as Session } from '../api/generated';
