import { useMutation, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ModelProgress } from '@/components/model/ModelFileView';
import { Banner, Button, confirmAction, FormScrollView, IconButton } from '@/components/ui';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { decodeModel, type Model } from '@/services/model/model';
import {
  encodeScan,
  readCheckpoint,
  saveModelScan,
  type EncodedScan,
} from '@/services/scans/modelScan';
import type { ModelDraft, ScanContext } from '@/services/scans/scanDraft';

import { suggestScanName } from './createDraftDetails';
import { DarkScreen } from './DarkScreen';
import { MeasuringView } from './MeasuringView';
import { ScanFields } from './ScanFields';
import { ScanFigures } from './ScanFigures';
import { ScanNotice } from './ScanNotice';
import { DRAFT_FILE_SCOPE } from './useScanDraft';
import { useScanForm } from './useScanForm';

/** Taller fields scroll, so that the model keeps room to be measured. */
const MAX_FIELDS_HEIGHT_RATIO = 0.3;
/** In a lower window the figures would push the link field out of view. */
const MIN_HEIGHT_FOR_FIGURES = 760;

interface ScanPreviewStepProps {
  context: ScanContext;
  draft: ModelDraft;
  /** Null for a recovered draft, whose voxels are read from the checkpoint. */
  records: Float32Array | null;
  onChange(draft: ModelDraft): void;
  onRetake(): void;
  onSaved(options: { shouldContinue: boolean }): void;
}

function ScanPreview(props: ScanPreviewStepProps & { scan: EncodedScan; model: Model }) {
  const { context, draft, scan, model, onChange, onRetake, onSaved } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const form = useScanForm(draft);
  const save = useMutation({
    scope: DRAFT_FILE_SCOPE,
    mutationFn: (input: { draft: ModelDraft; shouldContinue: boolean }) =>
      saveModelScan(context, input.draft, scan),
  });

  function createSaveProps(shouldContinue: boolean) {
    const isPressed = save.isPending && save.variables.shouldContinue === shouldContinue;
    return {
      className: 'shrink grow',
      loading: isPressed,
      disabled: save.isPending && !isPressed,
      onPress: form.handleSubmit((values) =>
        save.mutate(
          { draft: { ...draft, ...values }, shouldContinue },
          { onSuccess: () => onSaved({ shouldContinue }) },
        ),
      ),
    };
  }

  async function confirmRetake() {
    const isConfirmed = await confirmAction({
      title: t('scan.preview.retakeTitle'),
      message: t('scan.preview.retakeMessage'),
      confirmLabel: t('scan.preview.retake'),
      destructive: true,
    });
    if (isConfirmed) onRetake();
  }

  const measurements = draft.measurements.map((measurement) => ({
    ...measurement,
    onRemove: () =>
      onChange({
        ...draft,
        measurements: draft.measurements.filter((other) => other !== measurement),
      }),
  }));

  return (
    <DarkScreen
      leading="close"
      title={t('scan.preview.title')}
      actions={
        <IconButton
          variant="plain"
          color="white"
          icon="trash-outline"
          label={t('scan.preview.retake')}
          disabled={save.isPending}
          onPress={confirmRetake}
        />
      }
      panel={
        <>
          <FormScrollView style={{ maxHeight: height * MAX_FIELDS_HEIGHT_RATIO }}>
            <View className="gap-3">
              {height >= MIN_HEIGHT_FOR_FIGURES && (
                <ScanFigures
                  pointCount={scan.pointCount}
                  lengthM={scan.lengthM}
                  sizeBytes={scan.glb.length}
                  position={draft.position}
                />
              )}
              <ScanFields
                projectId={context.projectId}
                form={form}
                onChange={(values) => onChange({ ...draft, ...values })}
                suggestName={(link) => suggestScanName(context, { ...draft, link })}
              />
            </View>
          </FormScrollView>
          {save.error && <Banner tone="danger" message={getErrorMessage(save.error)} />}
          <View className="flex-row gap-2.5">
            <Button
              variant="tinted"
              label={t('scan.preview.saveAndContinue')}
              {...createSaveProps(true)}
            />
            <Button label={t('scan.preview.save')} {...createSaveProps(false)} />
          </View>
        </>
      }
    >
      <MeasuringView
        model={model}
        measurements={measurements}
        onAdd={(measurement) =>
          onChange({ ...draft, measurements: [...draft.measurements, measurement] })
        }
      />
    </DarkScreen>
  );
}

export function ScanPreviewStep(props: ScanPreviewStepProps) {
  const { context, records, onRetake } = props;
  const { t } = useTranslation();
  const {
    data: preview,
    error,
    refetch,
  } = useQuery({
    queryKey: ['scanPreview', useId()],
    async queryFn() {
      const scan = encodeScan(records ?? (await readCheckpoint(context)));
      const result = scan && (await decodeModel(scan.glb, 'glb'));
      return scan && result?.isDecoded ? { scan, model: result.model } : null;
    },
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
    retry: false,
  });

  if (preview) return <ScanPreview {...props} {...preview} />;
  if (error) {
    return (
      <ScanNotice
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
        primaryAction={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (preview === null) {
    return (
      <ScanNotice
        icon="scan"
        title={t('scan.preview.emptyTitle')}
        message={t('scan.preview.emptyMessage')}
        primaryAction={{ label: t('scan.preview.retake'), onPress: onRetake }}
      />
    );
  }
  return (
    <DarkScreen leading="close" title={t('scan.preview.title')}>
      <ModelProgress message={t('scan.preview.building')} />
    </DarkScreen>
  );
}
