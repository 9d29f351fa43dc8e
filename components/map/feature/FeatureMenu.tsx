import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, confirmAction, showErrorToast, showToast } from '@/components/ui';
import type { Feature } from '@/db/types';
import type { FeatureFields } from '@/hooks/useDrawing';
import { useUserServices } from '@/hooks/useServices';

import { FeatureFormSheet } from './FeatureFormSheet';

interface FeatureMenuProps {
  feature: Feature;
  hasUnits: boolean;
  onEditShape(): void;
}

/** A manager's actions on a feature. */
export function FeatureMenu({ feature, hasUnits, onEditShape }: FeatureMenuProps) {
  const { t } = useTranslation();
  const { writer } = useUserServices();
  const [isOpen, setIsOpen] = useState(false);
  const [editedFeature, setEditedFeature] = useState<Feature | null>(null);
  const { id, name, kind, projectId } = feature;

  function saveFields(original: Feature, fields: FeatureFields) {
    writer.update('feature', id, fields, original);
    setEditedFeature(null);
  }

  async function deleteFeature() {
    const unitsWarning = hasUnits ? ` ${t('map.feature.deleteUnitsMessage')}` : '';
    const isConfirmed = await confirmAction({
      title: t('map.feature.deleteTitle', { name }),
      message: t('map.feature.deleteMessage') + unitsWarning,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    writer.remove('feature', id);
    showToast(t('map.feature.deleted', { name }));
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('map.feature.manage')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={name}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: 'text',
            label: t('map.feature.rename'),
            onPress: () => setEditedFeature(feature),
          },
          {
            icon: 'move',
            label: t(kind === 'object' ? 'map.feature.move' : 'map.feature.editShape'),
            onPress: onEditShape,
          },
          {
            icon: 'add-circle-outline',
            label: t('map.feature.addTask'),
            onPress: () => router.push(`/projects/${projectId}/task-form?featureId=${id}`),
          },
          {
            icon: 'trash-outline',
            label: t('common.delete'),
            destructive: true,
            onPress: () => deleteFeature().catch(showErrorToast),
          },
        ]}
      />
      {editedFeature && (
        <FeatureFormSheet
          kind={kind}
          feature={editedFeature}
          onSubmit={(fields) => saveFields(editedFeature, fields)}
          onClose={() => setEditedFeature(null)}
        />
      )}
    </>
  );
}
