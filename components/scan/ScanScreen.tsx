import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction, goBack, showToast, useDiscardGuard } from '@/components/ui';
import type { Link } from '@/db/queries/links';
import { getPermissions } from '@/domain/permissions';
import { toRecordedPosition } from '@/domain/position';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { useFormatter } from '@/hooks/useFormatter';
import { usePosition } from '@/hooks/usePosition';
import { useScanContext } from '@/hooks/useScans';
import { useDevice } from '@/hooks/useServices';
import type { ScanDraft } from '@/services/scans/scanDraft';

import { createDraftDetails } from './createDraftDetails';
import { DepthCaptureGate } from './DepthCaptureGate';
import { PhotoSeriesStep } from './PhotoSeriesStep';
import { ScanNotice } from './ScanNotice';
import { ScanPreviewStep } from './ScanPreviewStep';
import { useScanDraft } from './useScanDraft';

type Step =
  | { name: 'recovery' }
  | { name: 'capture' }
  | { name: 'preview'; records: Float32Array | null }
  | { name: 'series' };

function RecoveryNotice(props: { draft: ScanDraft; onResume(): void; onDiscard(): void }) {
  const { draft, onResume, onDiscard } = props;
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: t('scan.recovery.discardTitle'),
      message: t('scan.recovery.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <ScanNotice
      icon="time-outline"
      title={t(`scan.recovery.${draft.kind}`)}
      message={t('scan.recovery.message', { time: formatDayAndTime(draft.capturedAt) })}
      primaryAction={{ label: t('scan.recovery.resume'), onPress: onResume }}
      secondaryAction={{
        label: t('scan.recovery.discard'),
        variant: 'dangerTinted',
        onPress: confirmDiscard,
      }}
    />
  );
}

function ScanFlow({ projectId, initialLink }: { projectId: string; initialLink: Link }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const context = useScanContext(projectId);
  const { draft, storeDraft, storeCheckpoint, discardDraft, clearDraft } = useScanDraft(context);
  const [step, setStep] = useState<Step>(draft ? { name: 'recovery' } : { name: 'capture' });
  const [section, setSection] = useState({ number: 1, link: initialLink });
  // Android shows one permission prompt at a time.
  const { fix } = usePosition({ shouldPrompt: useDevicePermission('camera').state === 'granted' });
  const allowLeaving = useDiscardGuard(draft !== null && step.name !== 'recovery', discardDraft);

  function createDetails() {
    return createDraftDetails(context, section.link, toRecordedPosition(fix));
  }

  /** The position is that of the first checkpoint with a fix, which is near the section's start. */
  function storeVoxels(records: Float32Array) {
    storeCheckpoint(records);
    if (draft?.kind === 'model' && draft.position.lat !== null) return;
    storeDraft({ kind: 'model', measurements: [], ...createDetails() });
  }

  function restartCapture() {
    discardDraft();
    setStep({ name: 'capture' });
  }

  function finishSaving(savedDraft: ScanDraft, shouldContinue: boolean) {
    haptics.notifySuccess();
    showToast(t('scan.saved'));
    if (!shouldContinue) {
      allowLeaving();
      return goBack();
    }
    clearDraft();
    setSection({ number: section.number + 1, link: savedDraft.link });
    setStep({ name: 'capture' });
  }

  if (step.name === 'recovery' && draft) {
    const nextStep: Step =
      draft.kind === 'model' ? { name: 'preview', records: null } : { name: 'series' };
    return (
      <RecoveryNotice draft={draft} onResume={() => setStep(nextStep)} onDiscard={restartCapture} />
    );
  }
  if (step.name === 'preview' && draft?.kind === 'model') {
    return (
      <ScanPreviewStep
        context={context}
        draft={draft}
        records={step.records}
        onChange={storeDraft}
        onRetake={restartCapture}
        onSaved={({ shouldContinue }) => finishSaving(draft, shouldContinue)}
      />
    );
  }
  if (step.name === 'series') {
    return (
      <PhotoSeriesStep
        context={context}
        draft={draft?.kind === 'series' ? draft : null}
        createDraft={() => ({ kind: 'series', photos: [], ...createDetails() })}
        onChange={storeDraft}
        onSaved={(savedDraft) => finishSaving(savedDraft, false)}
      />
    );
  }
  return (
    <DepthCaptureGate
      sectionNumber={section.number}
      onCheckpoint={storeVoxels}
      onFinish={(records) => {
        storeVoxels(records);
        setStep({ name: 'preview', records });
      }}
      onChoosePhotos={() => setStep({ name: 'series' })}
    />
  );
}

export function ScanScreen({ featureId, taskId }: { featureId?: string; taskId?: string }) {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  if (!getPermissions(role).canContribute) {
    return (
      <ScanNotice
        icon="eye-outline"
        tone="neutral"
        title={t('scan.readOnly.title')}
        message={t('scan.readOnly.message')}
        primaryAction={{ label: t('common.ok'), variant: 'tinted', onPress: goBack }}
      />
    );
  }
  const initialLink = { featureId: featureId ?? null, taskId: taskId ?? null };
  return <ScanFlow projectId={projectId} initialLink={initialLink} />;
}
