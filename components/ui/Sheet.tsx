import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, TRANSITION_DURATION_MS } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';

import { AppModal } from './AppModal';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 80;
const TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export function SheetHandle() {
  return <View className="my-2 h-[5px] w-9 self-center rounded-full bg-border" />;
}

interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false for content that scrolls by itself, such as a FlashList of fixed height. */
  scrollable?: boolean;
}

function SheetPanel({ title, subtitle, onClose, children, footer, scrollable = true }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const offset = useSharedValue(ENTRY_OFFSET);
  const dragStartY = useSharedValue(0);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - offset.get() / ENTRY_OFFSET, 0),
  }));
  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  function endDrag(distance: number) {
    offset.set(withTiming(0, TIMING));
    if (distance > DISMISS_DISTANCE) onClose();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <Pressable
        aria-hidden
        focusable={false}
        onPress={() => onClose()}
        className="grow"
        style={{ minHeight: insets.top + 16, outlineWidth: 0, outlineStyle: 'solid' }}
      />
      <Animated.View style={[styles.panel, { paddingBottom }, panelStyle]}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => dragStartY.set(nativeEvent.pageY)}
          onResponderMove={({ nativeEvent }) =>
            offset.set(Math.max(nativeEvent.pageY - dragStartY.get(), 0))
          }
          onResponderRelease={({ nativeEvent }) => endDrag(nativeEvent.pageY - dragStartY.get())}
          onResponderTerminate={() => endDrag(0)}
          className="px-gutter pb-3"
        >
          <SheetHandle />
          <View className="flex-row items-start gap-2 pt-1">
            <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            <IconButton
              variant="plain"
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={onClose}
              className="-my-2.5 -mr-2.5"
            />
          </View>
          {subtitle ? (
            <Text variant="callout" color="muted" className="mt-1">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {scrollable ? (
          <FormScrollView style={styles.content}>
            <View className="gap-4 px-gutter pb-1">{children}</View>
          </FormScrollView>
        ) : (
          <View className="shrink px-gutter">{children}</View>
        )}
        {footer && <View className="gap-2.5 px-gutter pt-3">{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet(props: SheetProps) {
  if (!props.visible) return null;
  return (
    <AppModal label={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </AppModal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 0 },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
