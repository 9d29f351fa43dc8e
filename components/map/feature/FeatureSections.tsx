import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeatureActivity } from '@/components/activity/FeatureActivity';
import { ListRow, SectionTitle, StatusPill, Text } from '@/components/ui';
import { statusTones } from '@/constants/statusTones';
import type { FeatureDetails } from '@/hooks/useFeatures';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermissions } from '@/hooks/usePermissions';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <View className="-mx-1">
        <SectionTitle title={title} />
      </View>
      {children}
    </View>
  );
}

/** Renders nothing when no row has a value. */
function ValueSection({ title, rows }: { title: string; rows: [string, string | null][] }) {
  const filledRows = rows.filter(([, value]) => value);
  if (filledRows.length === 0) return null;
  return (
    <Section title={title}>
      {filledRows.map(([label, value]) => (
        <View key={label} className="flex-row gap-4 border-t border-border py-2.5">
          <Text variant="callout" color="muted" className="max-w-[50%]">
            {label}
          </Text>
          <Text selectable variant="callout" weight="medium" className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
    </Section>
  );
}

function TaskSection({ details: { feature, tasks } }: { details: FeatureDetails }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { canManage } = usePermissions(feature.projectId);
  const projectPath = `/projects/${feature.projectId}`;
  if (tasks.length === 0 && !canManage) return null;
  return (
    <Section title={t('map.feature.tasks')}>
      {tasks.map((task) => (
        <ListRow
          key={task.id}
          flush
          icon="checkbox-outline"
          tone={statusTones[task.status]}
          title={task.title}
          subtitle={formatPercent(task.progress)}
          trailing={<StatusPill status={task.status} />}
          onPress={() => router.navigate(`${projectPath}/tasks/${task.id}`)}
        />
      ))}
      {canManage && (
        <ListRow
          flush
          icon="add"
          title={t('map.feature.addTask')}
          onPress={() => router.navigate(`${projectPath}/task-form?featureId=${feature.id}`)}
        />
      )}
    </Section>
  );
}

/** The part of the feature sheet that shows when it is expanded. */
export function FeatureSections({ details }: { details: FeatureDetails }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatQuantity } = useFormatter();
  const { feature, scans, asBuilt } = details;
  const { depthM, layingMethod, surface } = asBuilt;

  function formatAttribute(value: string | number | boolean | null): string | null {
    if (typeof value === 'boolean') return t(value ? 'map.feature.yes' : 'map.feature.no');
    return value === null ? null : String(value);
  }

  return (
    <>
      <TaskSection details={details} />
      <ValueSection
        title={t('map.feature.asBuilt')}
        rows={[
          [t('map.feature.depth'), depthM === null ? null : formatQuantity(depthM * 100, 'cm')],
          [t('map.feature.layingMethod'), layingMethod && t(`common.layingMethod.${layingMethod}`)],
          [t('map.feature.surface'), surface && t(`common.surface.${surface}`)],
        ]}
      />
      {scans.length > 0 && (
        <Section title={t('map.feature.scans')}>
          {scans.map((scan) => (
            <ListRow
              key={scan.id}
              flush
              icon="cube-outline"
              tone="scan"
              title={scan.name}
              subtitle={formatDayAndTime(scan.capturedAt)}
              onPress={() => router.navigate(`/projects/${feature.projectId}/scans/${scan.id}`)}
            />
          ))}
        </Section>
      )}
      <ValueSection
        title={t('map.feature.attributes')}
        rows={Object.entries(feature.sourceAttributes ?? {}).map(([name, value]) => [
          name,
          formatAttribute(value),
        ])}
      />
      <Section title={t('activity.title')}>
        <FeatureActivity key={feature.id} featureId={feature.id} />
      </Section>
    </>
  );
}
