import { toast, Toaster } from 'sonner-native';

import { colors, fontFamilies, MAX_FONT_SCALE, radii, typeScale } from '@/constants/theme';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { Icon } from './Icon';

export function showToast(message: string, action?: { label: string; onPress(): void }): void {
  toast.success(message, { action: action && { label: action.label, onClick: action.onPress } });
}

export function showErrorToast(error: unknown): void {
  toast.error(getErrorMessage(error));
}

export function ToastHost() {
  return (
    <Toaster
      theme="light"
      position="top-center"
      duration={3000}
      visibleToasts={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      icons={{
        success: <Icon name="checkmark-circle" color="success" />,
        error: <Icon name="alert-circle" color="danger" />,
      }}
      toastOptions={{
        style: { borderRadius: radii.card },
        titleStyle: {
          fontFamily: fontFamilies.semibold,
          fontWeight: 'normal',
          fontSize: typeScale.callout.size,
          color: colors.ink,
        },
      }}
    />
  );
}
