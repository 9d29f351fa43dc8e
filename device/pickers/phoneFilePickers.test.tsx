import { launchImageLibraryAsync } from 'expo-image-picker';

import { phonePhotoLibrary } from './phoneFilePickers';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

const launchPicker = jest.mocked(launchImageLibraryAsync);

beforeEach(() => launchPicker.mockResolvedValue({ canceled: true, assets: null }));

it('asks for the original files', async () => {
  await phonePhotoLibrary.pickPhotos({ limit: 3 });

  expect(launchPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
  );
});

it('returns no photos when the user cancels', async () => {
  expect(await phonePhotoLibrary.pickPhotos({ limit: 3 })).toEqual([]);
});

it("returns a photo's own position", async () => {
  const exif = { GPSLatitude: 48.1, GPSLongitude: 11.5 };
  const asset = { uri: 'file:///cache/1.heic', width: 4, height: 3, exif };
  launchPicker.mockResolvedValue({ canceled: false, assets: [asset] });

  const photos = await phonePhotoLibrary.pickPhotos({ limit: 3 });

  expect(photos).toMatchObject([{ name: '1.heic', lat: 48.1, lon: 11.5 }]);
});
