import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { goBack, Screen, ScreenScroll, StackHeader } from './Screen';

interface NoticeScreenProps extends ComponentProps<typeof EmptyState> {
  header: ComponentProps<typeof StackHeader>;
}

/** A screen that only shows a message. Without `action`, its button goes back. */
export function NoticeScreen({ header, ...notice }: NoticeScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader {...header} />
      <ScreenScroll>
        <EmptyState
          action={{ label: t('common.ok'), variant: 'tinted', onPress: goBack }}
          {...notice}
        />
      </ScreenScroll>
    </Screen>
  );
}
