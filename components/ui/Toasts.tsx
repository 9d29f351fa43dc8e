import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { colors, fontFamilies, MAX_FONT_SCALE, radii, tones, typeScale } from '@/constants/theme';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { Icon } from './Icon';

/** A toast appears below the header, so that it never covers the Back button. */
const HEADER_CLEARANCE = 52;
const DURATION_MS = 3000;
/** Leaves time to reach the button. */
const ACTION_DURATION_MS = 6000;

const TEXT_STYLE = {
  fontFamily: fontFamilies.semibold,
  fontWeight: 'normal',
  fontSize: typeScale.callout.size,
} as const;

export function showToast(message: string, action?: { label: string; onPress(): void }): void {
  if (!action) {
    toast.success(message);
    return;
  }
  const toastId = toast.success(message, {
    duration: ACTION_DURATION_MS,
    action: {
      label: action.label,
      onClick() {
        toast.dismiss(toastId);
        action.onPress();
      },
    },
  });
}

export function showErrorToast(error: unknown): void {
  toast.error(getErrorMessage(error));
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme="light"
      position="top-center"
      offset={insets.top + HEADER_CLEARANCE}
      duration={DURATION_MS}
      visibleToasts={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      icons={{
        success: <Icon name="checkmark-circle" color="white" />,
        error: <Icon name="alert-circle" color="white" />,
      }}
      toastOptions={{
        style: { borderRadius: radii.card, minHeight: 56, paddingVertical: 6 },
        success: { backgroundColor: colors.ink },
        error: { backgroundColor: tones.danger.text },
        toastContentStyle: { alignItems: 'center' },
        textContainerStyle: {
          flexDirection: 'row',
          flexWrap: 'wrap',
          alignItems: 'center',
          justifyContent: 'space-between',
          columnGap: 10,
        },
        buttonsStyle: { marginTop: 0 },
        actionButtonStyle: {
          minHeight: 44,
          justifyContent: 'center',
          borderWidth: 0,
          backgroundColor: tones.primary.tint,
        },
        actionButtonTextStyle: { ...TEXT_STYLE, color: tones.primary.text },
        titleStyle: { ...TEXT_STYLE, maxWidth: '100%', color: colors.white },
      }}
    />
  );
}
