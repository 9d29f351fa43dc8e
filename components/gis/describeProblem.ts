import { i18n } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { ImportProblem, SkipReason } from '@/services/api/generated';

export function describeProblem({ code, parameters }: ImportProblem): string {
  switch (code) {
    case 'empty_file':
    case 'shapefile_not_zipped':
    case 'interrupted':
    case 'internal_error':
    case 'time_limit_exceeded':
      return getErrorMessage(code);
    case 'no_valid_geometry': {
      const reason = i18n.t(`gis.skipReason.${parameters.reason as SkipReason}`);
      return i18n.t('gis.problem.no_valid_geometry', { row: String(parameters.row), reason });
    }
    default:
      return i18n.t(`gis.problem.${code}`, {
        replace: parameters,
        defaultValue: i18n.t('errors.unknown'),
      });
  }
}
