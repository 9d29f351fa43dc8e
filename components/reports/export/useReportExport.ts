import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Period } from '@/domain/period';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useFormatter } from '@/hooks/useFormatter';
import { useDevice, useUserServices } from '@/hooks/useServices';
import { useCurrentUser } from '@/hooks/useSession';
import {
  exportReport,
  type ReportFormat,
  type ReportRequest,
} from '@/services/export/exportReport';

import type { CaptureRequest } from './PrintedCharts';

/** The caller renders `PrintedCharts` while `captureRequest` is set. Unmounting aborts the export. */
export function useReportExport() {
  const device = useDevice();
  const services = useUserServices();
  const { project, role } = useCurrentProject();
  const { displayName } = useCurrentUser();
  const { language } = useFormatter();
  const [percent, setPercent] = useState(0);
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const captureCharts: ReportRequest['captureCharts'] = (figures, trend) =>
    new Promise((resolve, reject) => setCaptureRequest({ figures, trend, resolve, reject }));

  const mutation = useMutation({
    mutationFn({ format, period }: { format: ReportFormat; period: Period }) {
      abortController.current = new AbortController();
      setPercent(0);
      setCaptureRequest(null);
      return exportReport(device, services, {
        project,
        role,
        format,
        period,
        language,
        authorName: displayName,
        signal: abortController.current.signal,
        onProgress: setPercent,
        captureCharts,
      });
    },
  });
  const { isPending } = mutation;
  useEffect(() => (isPending ? device.keepAwake.activate() : undefined), [device, isPending]);

  function cancelExport() {
    abortController.current?.abort();
    mutation.reset();
  }

  return { mutation, percent, cancelExport, captureRequest: isPending ? captureRequest : null };
}
