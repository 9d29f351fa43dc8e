import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, Pill, type PillProps } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useProjectSyncStatus } from '@/hooks/useSync';

const BADGE_STYLES = {
  synced: { tone: 'success', icon: 'checkmark-circle' },
  syncing: { tone: 'primary', icon: 'sync' },
  waiting: { tone: 'warning', icon: 'cloud-upload' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  conflict: { tone: 'danger', icon: 'git-compare' },
  offline: { tone: 'neutral', icon: 'cloud-offline' },
} as const;

export function useProjectSyncPill(projectId: string): PillProps {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { state, pendingCount, firstSyncProgress } = useProjectSyncStatus(projectId);

  if (firstSyncProgress !== null && (state === 'syncing' || state === 'synced')) {
    const percent = formatPercent(firstSyncProgress * 100);
    return { tone: 'primary', icon: 'cloud-download', label: t('sync.badge.loading', { percent }) };
  }
  const shownState = state === 'offline' && pendingCount > 0 ? 'waiting' : state;
  return {
    ...BADGE_STYLES[shownState],
    label: t(`sync.badge.${shownState}`, { count: pendingCount }),
  };
}

interface ProjectSyncBadgeProps {
  projectId: string;
  /** Shows only the icon while everything is synced. */
  isCompact?: boolean;
}

/** Opens Sync & settings. */
export function ProjectSyncBadge({ projectId, isCompact = false }: ProjectSyncBadgeProps) {
  const { t } = useTranslation();
  const pill = useProjectSyncPill(projectId);
  return (
    <Pressable
      role="button"
      aria-label={t('sync.badge.label', { status: pill.label })}
      onPress={() => router.navigate('/settings')}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-70"
    >
      {isCompact && pill.tone === BADGE_STYLES.synced.tone ? (
        <Icon name={BADGE_STYLES.synced.icon} size={22} color={pill.tone} />
      ) : (
        <Pill {...pill} />
      )}
    </Pressable>
  );
}
