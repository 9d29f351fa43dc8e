import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Button, Icon, IconButton, IconTile, SheetHandle, StatusPill, Text } from '@/components/ui';
import { statusTones } from '@/constants/statusTones';
import type { FeatureDetails } from '@/hooks/useFeatures';
import { usePermissions } from '@/hooks/usePermissions';

import { getFeatureIcon, getFeatureTypeName } from '../featureAppearance';
import { MapPanel } from '../MapPanel';
import { FeatureMenu } from './FeatureMenu';
import { FeatureSections } from './FeatureSections';
import { FeatureSummary } from './FeatureSummary';

const MIN_SWIPE_DISTANCE = 40;

interface FeaturePanelProps {
  details: FeatureDetails;
  collapsedMaxHeight: number;
  expandedMaxHeight: number;
  onEditShape(): void;
  onClose(): void;
}

function FeatureHeading(props: FeaturePanelProps & { isExpanded: boolean }) {
  const { details, isExpanded, onEditShape, onClose } = props;
  const { t } = useTranslation();
  const { feature, asBuilt, units } = details;
  const { canManage } = usePermissions(feature.projectId);
  const layingMethod = asBuilt.layingMethod && t(`common.layingMethod.${asBuilt.layingMethod}`);
  return (
    <View className="flex-row gap-3 px-gutter pb-3">
      <View className="pt-1">
        <IconTile icon={getFeatureIcon(feature)} tone={statusTones[feature.status]} size={48} />
      </View>
      <View className="min-w-0 flex-1 gap-0.5">
        <View className="flex-row items-start">
          <Text
            role="heading"
            variant="heading"
            numberOfLines={isExpanded ? 6 : 2}
            className="min-w-0 flex-1 py-px"
          >
            {feature.name}
          </Text>
          <View className="-my-2.5 -mr-2.5 flex-row">
            {canManage && (
              <FeatureMenu
                feature={feature}
                hasUnits={units.length > 0}
                onEditShape={onEditShape}
              />
            )}
            <IconButton
              variant="plain"
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
        <View pointerEvents="none" className="flex-row items-center gap-2">
          <StatusPill status={feature.status} />
          <Text variant="caption" color="muted" numberOfLines={2} className="flex-1">
            {[getFeatureTypeName(feature), layingMethod].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function FeaturePanel(props: FeaturePanelProps) {
  const { details, collapsedMaxHeight, expandedMaxHeight, onClose } = props;
  const { t } = useTranslation();
  const { id, name, projectId } = details.feature;
  const { canContribute } = usePermissions(projectId);
  const [isExpanded, setIsExpanded] = useState(false);
  const swipeStartY = useRef(0);

  function endSwipe(distance: number) {
    if (Math.abs(distance) < MIN_SWIPE_DISTANCE) return;
    if (distance > 0 && !isExpanded) onClose();
    else setIsExpanded(distance < 0);
  }

  return (
    <MapPanel
      label={name}
      style={{ maxHeight: isExpanded ? expandedMaxHeight : collapsedMaxHeight }}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => void (swipeStartY.current = nativeEvent.pageY)}
        onResponderRelease={({ nativeEvent }) => endSwipe(nativeEvent.pageY - swipeStartY.current)}
      >
        <SheetHandle />
        <FeatureHeading {...props} isExpanded={isExpanded} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="gap-4 px-gutter"
      >
        <FeatureSummary
          details={details}
          isExpanded={isExpanded}
          onExpand={() => setIsExpanded(true)}
        />
        {isExpanded && <FeatureSections details={details} />}
      </ScrollView>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="mx-gutter min-h-11 flex-row items-center justify-center gap-1 border-t border-border active:opacity-60"
      >
        <Text variant="callout" weight="semibold" color="primary">
          {t(isExpanded ? 'map.feature.collapse' : 'map.feature.expand')}
        </Text>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={16} color="primary" />
      </Pressable>
      {canContribute && (
        <View className="flex-row gap-2.5 px-gutter">
          <Button
            icon="create-outline"
            label={t('map.feature.report')}
            onPress={() => router.navigate(`/projects/${projectId}/report?featureId=${id}`)}
            className="flex-1"
          />
          <Button
            variant="tinted"
            icon="scan-outline"
            label={t('map.feature.scan')}
            onPress={() => router.navigate(`/projects/${projectId}/scan?featureId=${id}`)}
            className="flex-1"
          />
        </View>
      )}
    </MapPanel>
  );
}
