import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { phoneCamera } from './phoneCamera';
import type { CameraHandle } from './types';

it('takes a photo through the native view, keeping its EXIF data', async () => {
  const photo = { uri: 'file:///cache/1.jpg', width: 4000, height: 3000 };
  const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync');
  (takePicture as jest.Mock).mockResolvedValue({ ...photo, format: 'jpg' });
  const cameraRef = createRef<CameraHandle>();
  await render(
    <phoneCamera.View ref={cameraRef} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />,
  );

  expect(await cameraRef.current?.takePhoto()).toEqual(photo);
  expect(takePicture).toHaveBeenCalledWith(expect.objectContaining({ exif: true }));
});
