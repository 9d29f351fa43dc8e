import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ModelProgress } from '@/components/model/ModelFileView';
import type { ButtonProps } from '@/components/ui';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { useDevice } from '@/hooks/useServices';

import { DarkScreen } from './DarkScreen';
import { DepthCaptureStep } from './DepthCaptureStep';
import { ScanNotice } from './ScanNotice';

type DepthCaptureGateProps = Omit<ComponentProps<typeof DepthCaptureStep>, 'onUnavailable'>;

/** Renders the capture step if depth is supported and the camera permitted, otherwise a notice. */
export function DepthCaptureGate(props: DepthCaptureGateProps) {
  const { t } = useTranslation();
  const { depthCapture } = useDevice();
  const [sessionFailure, setSessionFailure] = useState<'unsupported' | 'failed' | null>(null);
  const supportQuery = useQuery({
    queryKey: ['depthSupport'],
    queryFn: () => depthCapture.getSupport(),
    gcTime: 0,
    retry: false,
  });
  const install = useMutation({
    mutationFn: () => depthCapture.requestInstall(),
    onSuccess: () => supportQuery.refetch(),
  });
  const support = sessionFailure ?? (supportQuery.isError ? 'failed' : supportQuery.data);
  const permission = useDevicePermission('camera', { shouldPrompt: support === 'supported' });
  const photoAction: ButtonProps = {
    label: t('scan.series.choose'),
    icon: 'images-outline',
    onPress: props.onChoosePhotos,
  };

  function retry() {
    setSessionFailure(null);
    void supportQuery.refetch();
  }

  if (support === 'unsupported' || support === 'failed') {
    return (
      <ScanNotice
        icon={support === 'failed' ? 'alert-circle-outline' : 'cube-outline'}
        title={t(`scan.${support}.title`)}
        message={t(`scan.${support}.message`)}
        primaryAction={photoAction}
        secondaryAction={
          support === 'failed' ? { label: t('common.retry'), onPress: retry } : undefined
        }
      />
    );
  }
  if (support === 'installRequired') {
    return (
      <ScanNotice
        icon="download-outline"
        title={t('scan.install.title')}
        message={t(install.isError ? 'scan.install.failed' : 'scan.install.message')}
        primaryAction={{
          label: t('scan.install.action'),
          loading: install.isPending,
          onPress: install.mutate,
        }}
        secondaryAction={photoAction}
      />
    );
  }
  if (support && (permission.state === 'denied' || permission.state === 'blocked')) {
    return (
      <ScanNotice
        icon="camera-outline"
        title={t('scan.permission.title')}
        message={t('scan.permission.message')}
        primaryAction={{
          label: t(
            permission.state === 'blocked' ? 'common.openSettings' : 'scan.permission.allow',
          ),
          onPress: permission.request,
        }}
      />
    );
  }
  if (!support || permission.state !== 'granted') {
    return (
      <DarkScreen leading="close" title={t('scan.title')}>
        <ModelProgress message={t('scan.capture.preparing')} />
      </DarkScreen>
    );
  }
  return <DepthCaptureStep {...props} onUnavailable={setSessionFailure} />;
}
