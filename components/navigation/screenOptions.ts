import { colors } from '@/constants/theme';

export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, also one that pans a map or rotates a scan.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.page },
};
