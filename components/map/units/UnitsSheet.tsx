import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, useWindowDimensions } from 'react-native';

import {
  Button,
  EmptyState,
  Icon,
  ProgressBar,
  SectionTitle,
  Sheet,
  StatusPill,
  Text,
} from '@/components/ui';
import type { Feature, Unit } from '@/db/types';
import { countConnectedUnits } from '@/domain/units';
import { usePermissions } from '@/hooks/usePermissions';

import { AddUnitsSheet } from './AddUnitsSheet';
import { UnitActions } from './UnitActions';

interface UnitRowProps {
  unit: Unit;
  isFirstOnFloor: boolean;
  onPress?(): void;
}

function UnitRow({ unit: { floor, name, status }, isFirstOnFloor, onPress }: UnitRowProps) {
  const { t } = useTranslation();
  const floorName = t(floor < 0 ? 'map.units.basement' : 'map.units.floor', {
    floor: Math.abs(floor),
  });
  return (
    <View>
      {isFirstOnFloor && (
        <View className="pt-4">
          <SectionTitle title={floor === 0 ? t('map.units.groundFloor') : floorName} />
        </View>
      )}
      <Pressable
        role={onPress && 'button'}
        disabled={!onPress}
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-2 border-t border-border px-1 active:opacity-60"
      >
        <Text weight="semibold" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <StatusPill status={status} />
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </Pressable>
    </View>
  );
}

interface UnitsSheetProps {
  feature: Feature;
  /** Sorted by floor. */
  units: Unit[];
  onClose(): void;
}

export function UnitsSheet({ feature, units, onClose }: UnitsSheetProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { canManage, canContribute } = usePermissions(feature.projectId);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedUnit, setSelectedUnit] = useState<Unit | null>(null);
  const connectedCount = countConnectedUnits(units);
  const summary = t('map.units.connected', { connectedCount, unitCount: units.length });
  const addButton = (
    <Button
      variant="tinted"
      icon="add"
      label={t('map.units.add')}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <Sheet
      visible
      title={feature.name}
      scrollable={false}
      footer={canManage && addButton}
      onClose={onClose}
    >
      {units.length === 0 ? (
        <EmptyState
          icon="grid-outline"
          title={t('map.units.none')}
          message={t(canManage ? 'map.units.noneManager' : 'map.units.noneMember')}
        />
      ) : (
        <View className="shrink gap-2" style={{ height: height * 0.65 }}>
          <Text variant="title" tabular>
            {summary}
          </Text>
          <ProgressBar percent={(100 * connectedCount) / units.length} label={summary} />
          <Text variant="caption" color="muted">
            {t('map.units.connectedHint')}
          </Text>
          <FlashList
            data={units}
            keyExtractor={(unit) => unit.id}
            renderItem={({ item, index }) => (
              <UnitRow
                unit={item}
                isFirstOnFloor={item.floor !== units[index - 1]?.floor}
                onPress={canContribute ? () => setSelectedUnit(item) : undefined}
              />
            )}
          />
        </View>
      )}
      {selectedUnit && <UnitActions unit={selectedUnit} onClose={() => setSelectedUnit(null)} />}
      {isAdding && (
        <AddUnitsSheet feature={feature} units={units} onClose={() => setIsAdding(false)} />
      )}
    </Sheet>
  );
}
