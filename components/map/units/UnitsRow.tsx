import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { Feature, Unit } from '@/db/types';
import { countConnectedUnits } from '@/domain/units';

import { UnitsSheet } from './UnitsSheet';

export function UnitsRow({ feature, units }: { feature: Feature; units: Unit[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const connectedCount = countConnectedUnits(units);
  const unitCount = units.length;
  const summary = t('map.units.connected', { connectedCount, unitCount });
  return (
    <>
      <ListRow
        flush
        icon="grid-outline"
        tone={unitCount > 0 && connectedCount === unitCount ? 'success' : 'primary'}
        title={unitCount > 0 ? summary : t('map.units.none')}
        subtitle={t('map.units.byFloor')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <UnitsSheet feature={feature} units={units} onClose={() => setIsOpen(false)} />}
    </>
  );
}
