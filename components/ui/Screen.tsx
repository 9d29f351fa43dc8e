import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '@/hooks/useBottomPadding';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A screen opened by a link has no previous screen; it returns to the project list. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  children: ReactNode;
  /** Stays visible at the bottom, above the keyboard. */
  footer?: ReactNode;
  dark?: boolean;
}

/** The page background; keeps its content below the status bar and above the keyboard. */
export function Screen({ children, footer, dark = false }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className={`flex-1 ${dark ? 'bg-night' : 'bg-page'}`}
        style={{ paddingTop: insets.top }}
      >
        <View className="flex-1">{children}</View>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
    </KeyboardAvoidingView>
  );
}

function ScreenFooter({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomPadding();
  return (
    <View
      className="gap-2.5 border-t border-border bg-card px-gutter pt-3"
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
}

interface StackHeaderProps {
  title: string;
  /** `close` marks a form or another task that is left rather than navigated. */
  leading?: 'back' | 'close';
  onBack?(): void;
  actions?: ReactNode;
  /** Shortens a long title further, so that it clears both buttons. */
  hasTwoActions?: boolean;
  dark?: boolean;
}

export function StackHeader({
  title,
  leading = 'back',
  onBack = goBack,
  actions,
  hasTwoActions = false,
  dark = false,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const color = dark ? 'white' : 'ink';
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 px-1.5">
      <View className="min-w-11 grow basis-0 items-start">
        <IconButton
          variant="plain"
          color={color}
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${leading}`)}
          onPress={onBack}
        />
      </View>
      <Text
        role="heading"
        variant="headline"
        color={color}
        numberOfLines={1}
        className={hasTwoActions ? 'max-w-[48%]' : 'max-w-[68%]'}
      >
        {title}
      </Text>
      <View className="min-w-11 grow basis-0 flex-row items-center justify-end">{actions}</View>
    </View>
  );
}

interface ScreenScrollProps extends ScrollViewProps {
  refreshing?: boolean;
  onRefresh?(): void;
  /** Replaces the default clearance of the home bar, for example with useTabBarInset(). */
  bottomSpace?: number;
}

/** Scrolling content with the gutter and a gap of 16 between its children. */
export function ScreenScroll({
  refreshing = false,
  onRefresh,
  bottomSpace,
  children,
  ...props
}: ScreenScrollProps) {
  const bottomPadding = useBottomPadding();
  return (
    <FormScrollView
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomSpace ?? bottomPadding + 8 }}
      refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
      {...props}
    >
      <View className="grow gap-4 px-gutter pt-1.5">{children}</View>
    </FormScrollView>
  );
}

interface FormScreenProps extends StackHeaderProps {
  footer: ReactNode;
  children: ReactNode;
}

export function FormScreen({ footer, children, ...headerProps }: FormScreenProps) {
  return (
    <Screen footer={footer}>
      <StackHeader leading="close" {...headerProps} />
      <ScreenScroll bottomSpace={24}>{children}</ScreenScroll>
    </Screen>
  );
}
