import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { statusTones, type Status } from '@/constants/statusTones';
import { tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  dot?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, dot = false }: PillProps) {
  return (
    <View
      className="min-h-7 max-w-full flex-row items-center gap-1.5 rounded-full px-2.5"
      style={{ backgroundColor: tones[tone].tint }}
    >
      {dot && (
        <View
          className="h-[7px] w-[7px] rounded-full"
          style={{ backgroundColor: tones[tone].fill }}
        />
      )}
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function StatusPill({ status }: { status: Status }) {
  const { t } = useTranslation();
  return <Pill dot label={t(`common.status.${status}`)} tone={statusTones[status]} />;
}

const SYNC_STATE_STYLES = {
  local: { tone: 'warning', icon: 'phone-portrait-outline' },
  uploading: { tone: 'warning', icon: 'cloud-upload' },
  synced: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

export function SyncStatePill({ state }: { state: keyof typeof SYNC_STATE_STYLES }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.syncState.${state}`)} {...SYNC_STATE_STYLES[state]} />;
}
