import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  EmptyState,
  goBack,
  ProgressBar,
  showErrorToast,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useImportActions, type ImportDetail } from '@/hooks/useImports';

import type { Crs } from './coordinateSystems';
import { CrsPicker, CrsSheet } from './CrsPicker';
import { describeProblem } from './describeProblem';
import { ImportStepScreen } from './ImportStepScreen';

const STEP_BY_SERVER_STEP = { analyse: 'read', apply: 'import', undo: undefined } as const;

export function useCrsChange(importId: string) {
  const { setCrs } = useImportActions(importId);
  return ({ code }: Crs) => {
    if (!setCrs.isPending) setCrs.mutate(code, { onError: showErrorToast });
  };
}

export function RunningStep({ detail }: { detail: ImportDetail }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const title = t(`gis.running.${detail.step}`);
  return (
    <ImportStepScreen detail={detail} step={STEP_BY_SERVER_STEP[detail.step]}>
      <Card className="gap-3 p-4">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="figure" tabular>
          {formatPercent(detail.progress)}
        </Text>
        <ProgressBar height={8} percent={detail.progress} label={title} />
        <Text variant="callout" color="muted">
          {t('gis.running.hint')}
        </Text>
      </Card>
    </ImportStepScreen>
  );
}

export function CrsStep({ detail }: { detail: ImportDetail }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const changeCrs = useCrsChange(detail.id);
  const [x, y] = detail.sourceBounds?.map((value) => formatNumber(value, 0)) ?? [];
  return (
    <ImportStepScreen detail={detail} step="read">
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t('gis.crs.question')}
        </Text>
        <Text variant="callout" color="muted">
          {t('gis.crs.explanation')}
        </Text>
      </View>
      {x && y && (
        <Banner tone="primary" icon="locate" message={t('gis.crs.sourcePosition', { x, y })} />
      )}
      <CrsPicker onSelect={changeCrs} />
    </ImportStepScreen>
  );
}

export function FailedStep({ detail }: { detail: ImportDetail }) {
  const { t } = useTranslation();
  const changeCrs = useCrsChange(detail.id);
  const [isChoosingCrs, setIsChoosingCrs] = useState(false);
  const { error } = detail;
  const isCrsProblem = error?.code === 'outside_crs_area' || error?.code === 'axes_swapped';
  return (
    <ImportStepScreen
      detail={detail}
      footer={
        <>
          {isCrsProblem && (
            <Button label={t('gis.crs.change')} onPress={() => setIsChoosingCrs(true)} />
          )}
          <Button
            variant={isCrsProblem ? 'tinted' : 'filled'}
            label={t('gis.failed.otherFile')}
            onPress={goBack}
          />
        </>
      }
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('gis.failed.title')}
        message={error ? describeProblem(error) : t('errors.unknown')}
      />
      {isChoosingCrs && (
        <CrsSheet
          selectedCode={detail.crs}
          onSelect={changeCrs}
          onClose={() => setIsChoosingCrs(false)}
        />
      )}
    </ImportStepScreen>
  );
}
