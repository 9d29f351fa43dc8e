import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ModelViewer } from '@/components/model/ModelViewer';
import { Chip, IconButton, ListRow, Sheet, Text } from '@/components/ui';
import {
  createMeasurement,
  type MeasurementKind,
  type ScanMeasurement,
} from '@/domain/scan/measurement';
import type { Vector } from '@/domain/scan/vector';
import { useFormatter } from '@/hooks/useFormatter';
import { useDevice } from '@/hooks/useServices';
import type { Model } from '@/services/model/model';

import { MEASUREMENT_ICONS, MeasurementOverlay } from './MeasurementOverlay';

type Tool = 'rotate' | MeasurementKind;

const TOOLS: Tool[] = ['rotate', 'distance', 'depth'];
const TOOL_ICONS = { rotate: 'sync', ...MEASUREMENT_ICONS } as const;

export interface ListedMeasurement extends ScanMeasurement {
  /** Who measured it, or that it is not saved. */
  note?: string;
  /** Absent when the user may not remove it. */
  onRemove?(): void;
}

interface MeasuringViewProps {
  model: Model;
  measurements: ListedMeasurement[];
  onAdd(measurement: ScanMeasurement): void;
}

function MeasurementList({ measurements }: { measurements: ListedMeasurement[] }) {
  const { t } = useTranslation();
  const { formatMeasurement } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="absolute bottom-2 left-3">
      <Chip
        icon="list"
        label={t('scan.measure.count', { count: measurements.length })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('scan.measure.title')} onClose={() => setIsOpen(false)}>
        <View>
          {measurements.map(({ kind, valueM, note, onRemove }, index) => {
            const title = `${t(`scan.measure.tool.${kind}`)} ${formatMeasurement(valueM)}`;
            return (
              <ListRow
                key={index}
                flush
                icon={MEASUREMENT_ICONS[kind]}
                title={title}
                subtitle={note}
                action={
                  onRemove && (
                    <IconButton
                      variant="plain"
                      color="danger"
                      icon="trash-outline"
                      label={t('scan.measure.remove', { title })}
                      onPress={onRemove}
                    />
                  )
                }
              />
            );
          })}
        </View>
      </Sheet>
    </View>
  );
}

/** The model viewer with the tools to measure between two tapped points. */
export function MeasuringView({ model, measurements, onAdd }: MeasuringViewProps) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const [tool, setTool] = useState<Tool>('rotate');
  const [pendingPoint, setPendingPoint] = useState<Vector | null>(null);
  const [hasMissed, setHasMissed] = useState(false);

  function selectTool(nextTool: Tool) {
    setTool(nextTool);
    setPendingPoint(null);
    setHasMissed(false);
  }

  function addPoint(kind: MeasurementKind, point: Vector | null) {
    setHasMissed(point === null);
    if (!point) return haptics.notifyError();
    haptics.notifySelection();
    if (pendingPoint) onAdd(createMeasurement(kind, pendingPoint, point));
    setPendingPoint(pendingPoint ? null : point);
  }

  return (
    <View className="flex-1">
      <ModelViewer
        model={model}
        onPick={tool === 'rotate' ? undefined : (point) => addPoint(tool, point)}
        renderOverlay={(project, viewport) => (
          <>
            <MeasurementOverlay {...{ measurements, pendingPoint, project, viewport }} />
            {tool !== 'rotate' && (
              <View
                role="status"
                className="mx-gutter mt-14 self-center rounded-control bg-ink px-3 py-1.5"
              >
                <Text variant="caption" weight="medium" color="white" className="text-center">
                  {hasMissed
                    ? t('scan.measure.missed')
                    : t(`scan.measure.${tool}.${pendingPoint ? 'second' : 'first'}`)}
                </Text>
              </View>
            )}
          </>
        )}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t('scan.measure.tools')}
        className="absolute inset-x-0 top-0.5"
        contentContainerClassName="grow justify-center gap-2 px-3"
      >
        {TOOLS.map((value) => (
          <Chip
            key={value}
            role="radio"
            onDark
            icon={TOOL_ICONS[value]}
            label={t(`scan.measure.tool.${value}`)}
            selected={tool === value}
            onPress={() => selectTool(value)}
          />
        ))}
      </ScrollView>
      {measurements.length > 0 && <MeasurementList measurements={measurements} />}
    </View>
  );
}
