import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, IconButton, Sheet, Text, showErrorToast } from '@/components/ui';
import type { Feature, Unit } from '@/db/types';
import { MAX_UNITS_PER_BATCH, planUnits, type UnitLayout } from '@/domain/units';
import { useUserServices } from '@/hooks/useServices';

const LAYOUT_FIELDS = [
  { name: 'floorCount', min: 1, max: 60 },
  { name: 'unitsPerFloor', min: 1, max: 50 },
  { name: 'lowestFloor', min: -5, max: 100 },
] as const;

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Text weight="semibold" className="flex-1">
        {label}
      </Text>
      <IconButton
        variant="tinted"
        icon="remove"
        label={t('map.units.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="heading" tabular className="min-w-11 text-center">
        {value}
      </Text>
      <IconButton
        variant="tinted"
        icon="add"
        label={t('map.units.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

interface AddUnitsSheetProps {
  feature: Feature;
  units: Unit[];
  onClose(): void;
}

export function AddUnitsSheet({ feature, units, onClose }: AddUnitsSheetProps) {
  const { t } = useTranslation();
  const { writer } = useUserServices();
  const [layout, setLayout] = useState<UnitLayout>({
    floorCount: units.length > 0 ? 1 : 3,
    unitsPerFloor: 2,
    lowestFloor: 0,
  });
  const existingNames = units.map((unit) => unit.name);
  const newUnits = planUnits(layout, t('map.units.namePrefix'), existingNames);
  const isTooMany = newUnits.length > MAX_UNITS_PER_BATCH;

  function addUnits() {
    try {
      writer.transaction(() =>
        newUnits.forEach((unit) =>
          writer.create('unit', feature.projectId, { ...unit, featureId: feature.id }),
        ),
      );
      onClose();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Sheet
      visible
      title={t('map.units.add')}
      onClose={onClose}
      footer={
        <Button
          label={t('map.units.addCount', { count: newUnits.length })}
          disabled={isTooMany}
          onPress={addUnits}
        />
      }
    >
      {LAYOUT_FIELDS.map(({ name, ...limits }) => (
        <Stepper
          key={name}
          label={t(`map.units.${name}`)}
          value={layout[name]}
          onChange={(value) => setLayout({ ...layout, [name]: value })}
          {...limits}
        />
      ))}
      <Text variant="caption" color="muted">
        {t('map.units.floorHint')}
      </Text>
      {isTooMany && <Banner message={t('map.units.tooMany', { limit: MAX_UNITS_PER_BATCH })} />}
    </Sheet>
  );
}
