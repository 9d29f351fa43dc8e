import { useId, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { shadows } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { Button } from './Button';
import {
  registerHost,
  resolveConfirmation,
  useOverlayStore,
  type ConfirmOptions,
} from './overlayStore';
import { Text } from './Text';

function ConfirmDialog({ title, message, confirmLabel, cancelLabel, destructive }: ConfirmOptions) {
  const { t } = useTranslation();
  useAndroidBack(true, () => resolveConfirmation(false));

  return (
    <View aria-modal className="absolute inset-0 z-50 items-center justify-center bg-scrim p-6">
      <View
        role="alertdialog"
        aria-label={title}
        className="max-h-[85%] w-full max-w-sm gap-2.5 rounded-sheet bg-card p-5"
        style={shadows.floating}
      >
        <ScrollView className="grow-0" contentContainerClassName="gap-2 pb-2">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? (
            <Text variant="callout" color="muted">
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <Button
          variant={destructive ? 'danger' : 'filled'}
          label={confirmLabel}
          onPress={() => resolveConfirmation(true)}
        />
        <Button
          variant="neutral"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => resolveConfirmation(false)}
        />
      </View>
    </View>
  );
}

/**
 * Draws the dialog of `confirmAction` over its children. The root and every AppModal have one,
 * because iOS does not present a second native modal beside an open one.
 */
export function ConfirmHost({ children }: { children: ReactNode }) {
  const hostId = useId();
  useLayoutEffect(() => registerHost(hostId), [hostId]);
  const confirmation = useOverlayStore((state) =>
    state.hostIds.at(-1) === hostId ? state.confirmation : null,
  );
  return (
    <View className="flex-1">
      <View collapsable={false} aria-hidden={confirmation !== null} className="flex-1">
        {children}
      </View>
      {confirmation && <ConfirmDialog {...confirmation} />}
    </View>
  );
}
