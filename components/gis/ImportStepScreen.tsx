import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  confirmAction,
  IconButton,
  goBack,
  Screen,
  ScreenScroll,
  showErrorToast,
  StackHeader,
  Text,
} from '@/components/ui';
import { useImportActions, type ImportDetail } from '@/hooks/useImports';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { ImportState } from '@/services/api/generated';

const STEPS = ['read', 'check', 'import'] as const;
const DISCARDABLE_STATES: ImportState[] = ['needs_crs', 'ready', 'failed'];

interface ImportStepScreenProps {
  detail: ImportDetail;
  /** Absent once the import has ended. */
  step?: (typeof STEPS)[number];
  footer?: ReactNode;
  onBack?(): void;
  children: ReactNode;
}

function StepIndicator({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      {STEPS.map((name, index) => (
        <View key={name} className="flex-1 gap-1.5">
          <View
            className={`h-1 rounded-full ${index <= STEPS.indexOf(step) ? 'bg-primary' : 'bg-border'}`}
          />
          <Text
            variant="caption"
            numberOfLines={1}
            adjustsFontSizeToFit
            weight={name === step ? 'bold' : 'normal'}
            color={name === step ? 'ink' : 'muted'}
          >
            {t(`gis.step.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The frame around every state of one import. */
export function ImportStepScreen({
  detail,
  step,
  footer,
  onBack,
  children,
}: ImportStepScreenProps) {
  const { t } = useTranslation();
  const { discard } = useImportActions(detail.id);
  const isOffline = useIsOffline();

  async function discardImport() {
    const isConfirmed = await confirmAction({
      title: t('gis.discard.title'),
      message: t('gis.discard.message'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) discard.mutate(undefined, { onSuccess: goBack, onError: showErrorToast });
  }

  return (
    <Screen footer={footer}>
      <StackHeader
        title={detail.fileName}
        onBack={onBack}
        actions={
          DISCARDABLE_STATES.includes(detail.state) && (
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('gis.discard.action')}
              onPress={discardImport}
            />
          )
        }
      />
      <ScreenScroll bottomSpace={footer ? 24 : undefined}>
        {step && <StepIndicator step={step} />}
        {isOffline && <Banner icon="cloud-offline" message={t('gis.list.offline')} />}
        {children}
      </ScreenScroll>
    </Screen>
  );
}
