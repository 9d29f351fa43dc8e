import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Button,
  Divider,
  Icon,
  ListRow,
  Sheet,
  TextField,
  confirmAction,
  confirmDiscard,
  showErrorToast,
} from '@/components/ui';
import { statusTones } from '@/constants/statusTones';
import type { Unit } from '@/db/types';
import { UNIT_STATUSES, type UnitStatus } from '@/domain/entities';
import { usePermissions } from '@/hooks/usePermissions';
import { useDevice, useUserServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';

import { nameSchema } from '../feature/nameSchema';

const unitFormSchema = z.object({ name: nameSchema });

const STATUS_ICONS = {
  planned: 'ellipse-outline',
  cable_laid: 'git-commit-outline',
  outlet_installed: 'flash-outline',
  measured: 'pulse',
} as const;

/** One tap sets the status. Managers can also rename and delete the unit. */
export function UnitActions({ unit, onClose }: { unit: Unit; onClose(): void }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { writer } = useUserServices();
  const { canManage } = usePermissions(unit.projectId);
  const { control, handleSubmit, formState } = useZodForm(unitFormSchema, { name: unit.name });
  const { isDirty } = formState;

  function saveUnit(status: UnitStatus) {
    const submitForm = handleSubmit(({ name }) => {
      writer.update('unit', unit.id, isDirty ? { name, status } : { status }, unit);
      haptics.notifySuccess();
      onClose();
    });
    submitForm().catch(showErrorToast);
  }

  async function deleteUnit() {
    const isConfirmed = await confirmAction({
      title: t('map.units.deleteTitle', { name: unit.name }),
      message: t('map.units.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    writer.remove('unit', unit.id);
    onClose();
  }

  async function closeSheet() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={unit.name}
      onClose={closeSheet}
      footer={isDirty && <Button label={t('common.save')} onPress={() => saveUnit(unit.status)} />}
    >
      <View>
        {UNIT_STATUSES.map((status, index) => (
          <View key={status}>
            {index > 0 && <Divider />}
            <ListRow
              flush
              icon={STATUS_ICONS[status]}
              tone={statusTones[status]}
              title={t(`common.status.${status}`)}
              trailing={status === unit.status && <Icon name="checkmark" color="primary" />}
              onPress={() => saveUnit(status)}
            />
          </View>
        ))}
      </View>
      {canManage && (
        <>
          <TextField control={control} name="name" label={t('map.units.name')} />
          <Button
            variant="dangerTinted"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => deleteUnit().catch(showErrorToast)}
          />
        </>
      )}
    </Sheet>
  );
}
