import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  confirmAction,
  FormSheet,
  goBack,
  IconButton,
  showErrorToast,
  showToast,
} from '@/components/ui';
import type { ScanDetails } from '@/db/queries/scans';
import { canEditUpload } from '@/domain/permissions';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useUserServices } from '@/hooks/useServices';
import { createSubmitHandler } from '@/hooks/useZodForm';
import { getScanName, updateScanDetails } from '@/services/scans/savedScan';

import { ScanFields } from './ScanFields';
import { useScanForm } from './useScanForm';

function ScanEditSheet({ original, onClose }: { original: ScanDetails; onClose(): void }) {
  const { t } = useTranslation();
  const services = useUserServices();
  const { projectId, featureId, taskId } = original.scan;
  const form = useScanForm({ name: getScanName(original), link: { featureId, taskId } });

  const submitForm = createSubmitHandler(form, (values) => {
    updateScanDetails(services, original, values);
    onClose();
  });

  return (
    <FormSheet
      control={form.control}
      title={t('scan.detail.edit')}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <ScanFields projectId={projectId} form={form} />
    </FormSheet>
  );
}

/** `onShare` is given for a model; the photos of a series are shared one by one. */
export function ScanMenu({ details, onShare }: { details: ScanDetails; onShare?(): void }) {
  const { t } = useTranslation();
  const { role } = useCurrentProject();
  const { writer, userId } = useUserServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [editedScan, setEditedScan] = useState<ScanDetails | null>(null);
  const canEdit = canEditUpload(role, userId, details.cover.uploadedBy);

  async function deleteScan() {
    const isConfirmed = await confirmAction({
      title: t('scan.detail.deleteTitle'),
      message: t('scan.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // Deleting the cover document deletes the scan, its photos and its measurements.
    writer.remove('document', details.cover.id);
    showToast(t('scan.detail.deleted'));
    goBack();
  }

  if (!canEdit && !onShare) return null;
  return (
    <>
      <IconButton
        variant="plain"
        color={details.scan.format === 'photoset' ? 'ink' : 'white'}
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        visible={isMenuOpen}
        title={getScanName(details)}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          onShare !== undefined && {
            label: t('scan.detail.share'),
            icon: 'share-outline',
            onPress: onShare,
          },
          canEdit && {
            label: t('scan.detail.edit'),
            icon: 'create-outline',
            onPress: () => setEditedScan(details),
          },
          canEdit && {
            label: t('common.delete'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => deleteScan().catch(showErrorToast),
          },
        ]}
      />
      {editedScan && <ScanEditSheet original={editedScan} onClose={() => setEditedScan(null)} />}
    </>
  );
}
