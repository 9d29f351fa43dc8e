import { AppModal } from '@/components/ui';

import { CameraCapture, type CameraCaptureProps } from './CameraCapture';

/** The camera over the current screen, open while mounted. */
export function CameraModal(props: CameraCaptureProps) {
  return (
    <AppModal label={props.title} onClose={props.onClose}>
      <CameraCapture {...props} />
    </AppModal>
  );
}
