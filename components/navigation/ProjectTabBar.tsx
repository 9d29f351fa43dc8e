import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { shadows } from '@/constants/theme';
import { getPermissions } from '@/domain/permissions';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useDevice } from '@/hooks/useServices';

import { CaptureButton } from './CaptureButton';
import { FirstSyncNotice } from './FirstSyncNotice';
import { CAPTURE_BUTTON_RISE, TAB_ROW_HEIGHT, useTabBarOffset } from './tabBarMetrics';
import { TabBarScrim } from './TabBarScrim';

export const TAB_NAMES = ['map', 'work', 'documents', 'reports'] as const;
type TabName = (typeof TAB_NAMES)[number];

const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  map: { active: 'map', inactive: 'map-outline' },
  work: { active: 'checkbox', inactive: 'checkbox-outline' },
  documents: { active: 'folder', inactive: 'folder-outline' },
  reports: { active: 'stats-chart', inactive: 'stats-chart-outline' },
};

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  onPress(): void;
}

function TabButton({ name, isActive, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`navigation.tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      className="flex-1 items-center pt-2.5 active:opacity-60"
      style={{ height: TAB_ROW_HEIGHT }}
    >
      <View
        className={`h-[26px] w-[42px] items-center justify-center rounded-control ${isActive ? 'bg-ink' : 'bg-transparent'}`}
      >
        {isActive ? (
          <Icon name={TAB_ICONS[name].active} size={17} color="white" />
        ) : (
          <Icon name={TAB_ICONS[name].inactive} size={21} color="muted" />
        )}
      </View>
      <Text
        variant="micro"
        weight={isActive ? 'semibold' : 'medium'}
        color={isActive ? 'ink' : 'muted'}
        numberOfLines={1}
        allowFontScaling={false}
        className="mt-1"
        style={{ letterSpacing: -0.2 }}
      >
        {label}
      </Text>
      {isActive && <View className="mt-0.5 h-0.5 w-4 rounded-full bg-ink" />}
    </Pressable>
  );
}

export function ProjectTabBar({ state, descriptors, emitter, navigateToTab }: BottomTabBarProps) {
  const { haptics } = useDevice();
  const { role } = useCurrentProject();
  const bottom = useTabBarOffset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const activeRoute = state.routes[state.index];
  const activeKey = activeRoute?.key ?? '';

  // useHideTabBar is the only source of tabBarStyle.
  if (isKeyboardVisible || descriptors[activeKey]?.options.tabBarStyle) return null;

  function selectTab(key: string) {
    const event = emitter.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (key === activeKey || event.defaultPrevented) return;
    haptics.notifySelection();
    navigateToTab(key);
  }

  const tabs = TAB_NAMES.flatMap((name) =>
    state.routes
      .filter((route) => route.name === name)
      .map(({ key }) => (
        <TabButton
          key={key}
          name={name}
          isActive={key === activeKey}
          onPress={() => selectTab(key)}
        />
      )),
  );

  return (
    <>
      {activeRoute?.name !== 'map' && <TabBarScrim />}
      <View pointerEvents="box-none" className="absolute inset-x-gutter gap-2" style={{ bottom }}>
        <FirstSyncNotice />
        {/* The row includes the raised button, because Android drops touches outside a parent. */}
        <View
          role="tablist"
          pointerEvents="box-none"
          className="flex-row items-end px-1"
          style={{ height: TAB_ROW_HEIGHT + CAPTURE_BUTTON_RISE }}
        >
          <View
            className="absolute inset-x-0 bottom-0 rounded-sheet bg-card"
            style={{ height: TAB_ROW_HEIGHT, ...shadows.floating }}
          />
          {tabs.slice(0, 2)}
          {getPermissions(role).canContribute && <CaptureButton />}
          {tabs.slice(2)}
        </View>
      </View>
    </>
  );
}
