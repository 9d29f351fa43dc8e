import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadGate } from '@/components/files/DownloadGate';
import { ModelFileView } from '@/components/model/ModelFileView';
import { confirmAction, showErrorToast } from '@/components/ui';
import type { ScanDetails } from '@/db/queries/scans';
import { canEditUpload, getPermissions } from '@/domain/permissions';
import type { ScanMeasurement } from '@/domain/scan/measurement';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserNames } from '@/hooks/useMembers';
import { useMeasurements } from '@/hooks/useScans';
import { useUserServices } from '@/hooks/useServices';
import type { Model } from '@/services/model/model';

import { MeasuringView, type ListedMeasurement } from './MeasuringView';

/** A viewer may measure too, but their measurements last only while the screen is open. */
function SavedMeasuringView({ scanId, model }: { scanId: string; model: Model }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const { projectId, role } = useCurrentProject();
  const { writer, userId } = useUserServices();
  const userNames = useUserNames();
  const { data: savedRows = [] } = useMeasurements(scanId);
  const [unsavedMeasurements, setUnsavedMeasurements] = useState<ScanMeasurement[]>([]);

  function addMeasurement(measurement: ScanMeasurement) {
    if (!getPermissions(role).canContribute) {
      return setUnsavedMeasurements([...unsavedMeasurements, measurement]);
    }
    try {
      writer.create('measurement', projectId, { scanId, ...measurement });
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function removeMeasurement(measurementId: string) {
    const isConfirmed = await confirmAction({
      title: t('scan.measure.removeTitle'),
      message: t('scan.measure.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) writer.remove('measurement', measurementId);
  }

  const measurements: ListedMeasurement[] = [
    ...savedRows.map((row) => ({
      ...row,
      note: `${userNames.get(row.createdBy ?? '') ?? t('common.unknownUser')} · ${formatDayAndTime(row.createdAt)}`,
      onRemove: canEditUpload(role, userId, row.createdBy)
        ? () => removeMeasurement(row.id).catch(showErrorToast)
        : undefined,
    })),
    ...unsavedMeasurements.map((measurement) => ({
      ...measurement,
      note: t('scan.measure.unsaved'),
      onRemove: () =>
        setUnsavedMeasurements(unsavedMeasurements.filter((other) => other !== measurement)),
    })),
  ];
  return <MeasuringView model={model} measurements={measurements} onAdd={addMeasurement} />;
}

export function SavedModelView({ details, onShare }: { details: ScanDetails; onShare(): void }) {
  const { scan, cover } = details;
  return (
    <DownloadGate document={cover}>
      {(path) => (
        <ModelFileView
          path={path}
          format={scan.format === 'usdz' ? 'usdz' : 'glb'}
          onShare={onShare}
          renderModel={(model) => <SavedMeasuringView scanId={scan.id} model={model} />}
        />
      )}
    </DownloadGate>
  );
}
