import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, FormScreen, type ButtonProps } from '@/components/ui';

type ScanNoticeProps = Omit<ComponentProps<typeof EmptyState>, 'action'> & {
  primaryAction?: ButtonProps;
  secondaryAction?: ButtonProps;
};

/** A step of the scan flow that shows a message and up to two actions. */
export function ScanNotice({ primaryAction, secondaryAction, ...notice }: ScanNoticeProps) {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={t('scan.title')}
      footer={
        primaryAction && (
          <>
            <Button {...primaryAction} />
            {secondaryAction && <Button variant="tinted" {...secondaryAction} />}
          </>
        )
      }
    >
      <EmptyState tone="scan" {...notice} />
    </FormScreen>
  );
}
