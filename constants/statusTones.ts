import type { Tone } from './theme';

/** The tone of every project, feature, task, review and unit status. */
export const statusTones = {
  planning: 'neutral',
  active: 'success',
  archived: 'neutral',
  planned: 'neutral',
  open: 'neutral',
  in_progress: 'warning',
  blocked: 'danger',
  built: 'primary',
  documented: 'success',
  done: 'success',
  pending: 'warning',
  approved: 'success',
  returned: 'danger',
  cable_laid: 'warning',
  outlet_installed: 'primary',
  measured: 'success',
} as const satisfies Record<string, Tone>;

export type Status = keyof typeof statusTones;
