import { findLinkedName, isLinkField } from '@/db/queries/linkedNames';

import { useLocalQuery } from './useLocalQuery';

/** The name that `value` refers to, if `field` is a link to an existing row. */
export function useLinkedName(field: string, value: unknown) {
  return useLocalQuery({
    queryKey: ['linkedName', field, value],
    tables: ['users', 'features', 'tasks', 'workPackages'],
    queryFn: (db) =>
      isLinkField(field) && typeof value === 'string' ? findLinkedName(db, field, value) : null,
  });
}
