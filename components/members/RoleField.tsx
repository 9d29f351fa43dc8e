import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField, type BoundFieldProps } from '@/components/ui';
import { ROLES, type Role } from '@/domain/entities';

export function RoleField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<BoundFieldProps<Values, Output>, 'control' | 'name'>) {
  const { t } = useTranslation();
  const role: Role = useWatch({ control, name });
  return (
    <SelectField
      control={control}
      name={name}
      label={t('members.role')}
      hint={t(`members.roleDescription.${role}`)}
      options={ROLES.map((value) => ({ value, label: t(`common.role.${value}`) }))}
    />
  );
}
