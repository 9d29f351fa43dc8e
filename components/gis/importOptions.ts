import { z } from 'zod';

import { i18n } from '@/i18n';
import { createTextSchema } from '@/i18n/validation';
import type { ImportDetail, ImportLayer } from '@/hooks/useImports';
import type { ImportOptions } from '@/services/api/generated';

import { listColumns, listIdColumns } from './importLayers';

/** The value of `workPackage` that asks for a new package in place of an existing one's id. */
export const NEW_WORK_PACKAGE = 'new';

export const importFormSchema = z
  .object({
    nameColumn: z.string().nullable(),
    typeColumn: z.string().nullable(),
    idColumn: z.string().nullable(),
    workPackage: z.string().nullable(),
    newWorkPackageName: createTextSchema({ minLength: 0, maxLength: 200 }),
  })
  .refine((form) => form.workPackage !== NEW_WORK_PACKAGE || form.newWorkPackageName !== '', {
    path: ['newWorkPackageName'],
    error: () => i18n.t('gis.options.packageNameRequired'),
  });

export type ImportForm = z.infer<typeof importFormSchema>;

/** The options of a failed attempt if there was one, else the server's suggestions. */
export function getSuggestedForm(detail: ImportDetail): ImportForm {
  const options: ImportOptions = detail.options ?? {
    nameColumn: detail.suggestedNameColumn,
    typeColumn: detail.suggestedTypeColumn,
  };
  return {
    nameColumn: options.nameColumn ?? null,
    typeColumn: options.typeColumn ?? null,
    idColumn: options.idColumn ?? null,
    workPackage: options.newWorkPackageName ? NEW_WORK_PACKAGE : (options.workPackageId ?? null),
    newWorkPackageName: options.newWorkPackageName ?? '',
  };
}

/** Clears each column choice of `form` that `layers` do not offer. */
export function clearMissingColumns(form: ImportForm, layers: ImportLayer[]): ImportForm {
  const findColumn = (name: string | null, columns = listColumns(layers)) =>
    columns.find((column) => column.name === name)?.name ?? null;
  return {
    ...form,
    nameColumn: findColumn(form.nameColumn),
    typeColumn: findColumn(form.typeColumn),
    idColumn: findColumn(form.idColumn, listIdColumns(layers)),
  };
}

export function convertToOptions(form: ImportForm, layers: ImportLayer[]): ImportOptions {
  const { workPackage, newWorkPackageName, ...columns } = form;
  return {
    ...columns,
    layerIds: layers.map(({ id }) => id),
    ...(workPackage === NEW_WORK_PACKAGE ? { newWorkPackageName } : { workPackageId: workPackage }),
  };
}
