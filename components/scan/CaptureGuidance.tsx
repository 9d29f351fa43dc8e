import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Text, type IconName } from '@/components/ui';
import { shadows, type Tone } from '@/constants/theme';
import type { CaptureHint, CaptureStatus } from '@/domain/scan/captureSession';
import { useDevice } from '@/hooks/useServices';

export type Guidance = CaptureHint | Exclude<CaptureStatus, 'capturing'>;

const GUIDANCE_STYLES: Record<Guidance, { icon: IconName; tone: Tone }> = {
  initializing: { icon: 'phone-portrait-outline', tone: 'primary' },
  keepGoing: { icon: 'walk', tone: 'primary' },
  sectionComplete: { icon: 'checkmark-circle', tone: 'success' },
  full: { icon: 'checkmark-circle', tone: 'success' },
  slower: { icon: 'speedometer-outline', tone: 'warning' },
  closer: { icon: 'contract', tone: 'warning' },
  farther: { icon: 'expand', tone: 'warning' },
  leftSideMissing: { icon: 'arrow-back', tone: 'warning' },
  rightSideMissing: { icon: 'arrow-forward', tone: 'warning' },
  farSideMissing: { icon: 'arrow-up', tone: 'warning' },
  nearSideMissing: { icon: 'arrow-down', tone: 'warning' },
  realigning: { icon: 'locate', tone: 'warning' },
  trackingLost: { icon: 'pause', tone: 'danger' },
  poseJumped: { icon: 'alert-circle', tone: 'danger' },
};

/** Vibrates when scanning stops or is complete, because the user is watching their step. */
export function CaptureGuidance({ guidance }: { guidance: Guidance }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { icon, tone } = GUIDANCE_STYLES[guidance];

  useEffect(() => {
    if (tone === 'danger') haptics.notifyError();
    if (tone === 'success') haptics.notifySuccess();
  }, [tone, haptics]);

  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-card bg-card p-3"
      style={shadows.floating}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="headline">{t(`scan.guidance.${guidance}.title`)}</Text>
        <Text variant="caption" color="muted">
          {t(`scan.guidance.${guidance}.message`)}
        </Text>
      </View>
    </View>
  );
}
