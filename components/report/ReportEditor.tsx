import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EvidenceHint } from '@/components/evidence/EvidenceHint';
import { useConfirmDocumented } from '@/components/evidence/useConfirmDocumented';
import {
  Banner,
  Button,
  Card,
  FieldError,
  FormScreen,
  goBack,
  IconButton,
  ListRow,
  showErrorToast,
  showToast,
  TextField,
  useDiscardGuard,
} from '@/components/ui';
import { toRecordedPosition } from '@/domain/position';
import { hasReportValues, omitUnchangedState, type ReportValues } from '@/domain/report';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePosition } from '@/hooks/usePosition';
import { useDevice } from '@/hooks/useServices';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasDraftContent, type DraftSession } from '@/services/reports/draftSession';

import { AsBuiltFields } from './AsBuiltFields';
import { confirmBuiltLength, confirmDiscardDraft, confirmMarkDone } from './confirmReport';
import { PositionRow } from './PositionRow';
import { ProgressFields } from './ProgressFields';
import { ReportPhotos } from './ReportPhotos';
import { useLibraryImport } from './useLibraryImport';
import { useReportForm } from './useReportForm';

interface ReportEditorProps {
  session: DraftSession;
  canManage: boolean;
  onChangeSubject(): void;
}

export function ReportEditor({ session, canManage, onChangeSubject }: ReportEditorProps) {
  const { subject } = session;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { haptics } = useDevice();
  const isOffline = useIsOffline();
  const position = usePosition({ shouldPrompt: true });
  const form = useReportForm(session);
  const libraryImport = useLibraryImport(session);
  const hasContent = useStore(session.state, hasDraftContent);
  const photos = useStore(session.state, (state) => state.photos);
  const confirmDocumented = useConfirmDocumented();
  const isStoringPhoto = useStore(session.state, (state) => state.pendingPhotoCount > 0);
  const writeError = useStore(session.state, (state) => state.writeError);
  // A stored draft loses nothing on leaving, so only a failed write needs the question.
  const allowLeaving = useDiscardGuard(Boolean(writeError));

  useEffect(
    () => () => {
      const isDraftKept = session.hasOpenDraft() && !session.state.getState().writeError;
      if (isDraftKept) showToast(t('report.draft.kept'));
    },
    [session, t],
  );

  function closeForm(): void {
    allowLeaving();
    goBack();
  }

  const save = useMutation({
    async mutationFn(formValues: ReportValues) {
      const values = omitUnchangedState(subject, formValues);
      if (!hasReportValues(values) && session.state.getState().photos.length === 0) return 'empty';
      if (!(await confirmBuiltLength(subject, values, formatter))) return 'cancelled';
      const documentedId = values.status === 'documented' && subject.feature?.id;
      if (documentedId && !(await confirmDocumented(documentedId, photos))) return 'cancelled';
      const isDone =
        values.progress === 100 && values.status !== 'done' && (await confirmMarkDone());
      session.submit(
        isDone ? { ...values, status: 'done' } : values,
        toRecordedPosition(position.fix),
      );
      return 'saved';
    },
    onSuccess(outcome) {
      if (outcome !== 'saved') return;
      haptics.notifySuccess();
      showToast(t('report.saved'));
      closeForm();
    },
    onError: haptics.notifyError,
  });

  async function discardDraft(): Promise<void> {
    if (await confirmDiscardDraft()) await session.discard().then(closeForm, showErrorToast);
  }

  function describeSubject(): string | undefined {
    if (!subject.feature) return undefined;
    return subject.taskId ? subject.feature.name : t(`common.featureKind.${subject.feature.kind}`);
  }

  return (
    <FormScreen
      title={t(subject.correctedReport ? 'report.correctionTitle' : 'report.title')}
      actions={
        hasContent && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('report.draft.discard')}
            onPress={discardDraft}
          />
        )
      }
      footer={
        <>
          {save.data === 'empty' && !hasContent && <FieldError message={t('report.empty')} />}
          {Boolean(save.error ?? writeError) && (
            <Banner
              tone="danger"
              title={t(save.error ? 'report.notSaved' : 'report.draft.notStored')}
              message={getErrorMessage(save.error ?? writeError)}
            />
          )}
          <Button
            label={t('report.save')}
            disabled={isStoringPhoto || libraryImport.isPending}
            loading={save.isPending || save.data === 'saved'}
            onPress={form.handleSubmit((values) => save.mutate(values), haptics.notifyError)}
          />
        </>
      }
    >
      {isOffline && <Banner icon="cloud-offline" message={t('report.offline')} />}
      {session.isRestored && hasContent && (
        <Banner tone="primary" icon="create-outline" message={t('report.draft.restored')} />
      )}
      {subject.correctedReport?.reviewNote ? (
        <Banner
          tone="danger"
          icon="arrow-undo"
          title={t('report.returned')}
          message={subject.correctedReport.reviewNote}
        />
      ) : null}
      <Card>
        <ListRow
          icon={subject.taskId ? 'checkbox-outline' : 'map-outline'}
          title={subject.name}
          subtitle={describeSubject()}
          onPress={subject.correctedReport || writeError ? undefined : onChangeSubject}
        />
      </Card>
      <ProgressFields form={form} subject={subject} canManage={canManage} />
      <ReportPhotos session={session} libraryImport={libraryImport} />
      <EvidenceHint featureId={subject.feature?.id} photos={photos} position={position.fix} />
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('report.note')}
        placeholder={t('report.notePlaceholder')}
        minHeight={76}
      />
      <PositionRow position={position} feature={subject.feature} />
      {subject.feature?.kind === 'route' && <AsBuiltFields form={form} />}
    </FormScreen>
  );
}
