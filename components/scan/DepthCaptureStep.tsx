import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ProgressBar, Text } from '@/components/ui';
import { SECTION_LENGTH_M, type CaptureProgress } from '@/domain/scan/captureSession';
import { useDepthCapture } from '@/hooks/useDepthCapture';
import { useFormatter } from '@/hooks/useFormatter';
import { useDevice } from '@/hooks/useServices';

import { CaptureGuidance } from './CaptureGuidance';
import { CoverageMap } from './CoverageMap';
import { DarkScreen } from './DarkScreen';
import { TipList } from './TipList';

interface DepthCaptureStepProps {
  sectionNumber: number;
  onCheckpoint(records: Float32Array): void;
  onFinish(records: Float32Array): void;
  /** The session failed before anything was captured. */
  onUnavailable(reason: 'unsupported' | 'failed'): void;
  onChoosePhotos(): void;
}

function StartPanel({ onStart }: { onStart(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <TipList
        tips={[
          { icon: 'walk', text: t('scan.capture.walkTip') },
          { icon: 'scan', text: t('scan.capture.edgesTip') },
          {
            icon: 'flag-outline',
            text: t('scan.capture.sectionTip', { length: SECTION_LENGTH_M }),
          },
        ]}
      />
      <Button
        className="mt-1"
        icon="radio-button-on"
        label={t('scan.capture.start')}
        onPress={onStart}
      />
    </>
  );
}

function ProgressPanel({ progress, onStop }: { progress: CaptureProgress; onStop(): void }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between">
        <Text variant="figure" tabular>
          {formatLength(progress.lengthM)}
        </Text>
        <Text variant="callout" color="muted">
          {t('scan.capture.target', { length: formatLength(SECTION_LENGTH_M) })}
        </Text>
      </View>
      <ProgressBar
        height={8}
        percent={(100 * progress.lengthM) / SECTION_LENGTH_M}
        label={t('scan.length')}
      />
      <Button className="mt-1" icon="stop" label={t('scan.capture.stop')} onPress={onStop} />
    </>
  );
}

export function DepthCaptureStep(props: DepthCaptureStepProps) {
  const { sectionNumber, onCheckpoint, onFinish, onUnavailable, onChoosePhotos } = props;
  const { t } = useTranslation();
  const { depthCapture, crashReporter } = useDevice();
  const [isRecording, setIsRecording] = useState(false);
  const { viewRef, progress, getVoxelRecords } = useDepthCapture({
    isRecording,
    onCheckpoint,
    onError: handleError,
  });

  function handleError(error: unknown) {
    crashReporter.captureError(error);
    const records = getVoxelRecords();
    if (records.length > 0) onFinish(records);
    else onUnavailable('failed');
  }

  return (
    <DarkScreen
      leading="close"
      title={sectionNumber > 1 ? t('scan.capture.section', { sectionNumber }) : t('scan.title')}
      actions={
        !isRecording && (
          <IconButton
            variant="plain"
            color="white"
            icon="images-outline"
            label={t('scan.series.choose')}
            onPress={onChoosePhotos}
          />
        )
      }
      panel={
        isRecording ? (
          <ProgressPanel progress={progress} onStop={() => onFinish(getVoxelRecords())} />
        ) : (
          <StartPanel onStart={() => setIsRecording(true)} />
        )
      }
    >
      <depthCapture.View
        ref={viewRef}
        style={StyleSheet.absoluteFill}
        onUnsupported={() => onUnavailable('unsupported')}
        onError={handleError}
      />
      {isRecording && (
        <View className="flex-1 justify-between p-3">
          <CaptureGuidance
            guidance={progress.status === 'capturing' ? progress.hint : progress.status}
          />
          <View className="items-end">
            {progress.pose && <CoverageMap cells={progress.cells} pose={progress.pose} />}
          </View>
        </View>
      )}
    </DarkScreen>
  );
}
