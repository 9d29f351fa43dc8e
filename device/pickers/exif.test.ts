import { parsePhotoMetadata } from './exif';

describe('parsePhotoMetadata', () => {
  it('applies the UTC offset to the capture time', () => {
    const tags = { DateTimeOriginal: '2026:07:03 14:05:09', OffsetTimeOriginal: '+02:00' };

    expect(parsePhotoMetadata(tags).capturedAt).toBe('2026-07-03T12:05:09.000Z');
  });

  it('reads a time without an offset as local time', () => {
    const { capturedAt } = parsePhotoMetadata({ DateTimeOriginal: '2026:07:03 14:05:09' });

    expect(capturedAt).toBe(new Date(2026, 6, 3, 14, 5, 9).toISOString());
  });

  it.each([
    undefined,
    '',
    '0000:00:00 00:00:00',
    '0001:01:01 00:00:00',
    '1899:12:30 00:00:00',
    '9999:12:30 00:00:00',
  ])('has no time for %p', (DateTimeOriginal) => {
    expect(parsePhotoMetadata({ DateTimeOriginal }).capturedAt).toBeNull();
  });

  it.each([
    ['iOS', 33.9, 70.6],
    ['Android', -33.9, -70.6],
  ])('signs the south-western coordinates of %s', (_platform, GPSLatitude, GPSLongitude) => {
    const tags = { GPSLatitude, GPSLatitudeRef: 'S', GPSLongitude, GPSLongitudeRef: 'W' };

    expect(parsePhotoMetadata(tags)).toMatchObject({ lat: -33.9, lon: -70.6 });
  });

  it.each([
    [0, 0],
    [91, 9],
    [NaN, 9],
    [52, undefined],
  ])('has no position for %p, %p', (GPSLatitude, GPSLongitude) => {
    const metadata = parsePhotoMetadata({ GPSLatitude, GPSLongitude });

    expect(metadata).toMatchObject({ lat: null, lon: null });
  });

  it.each([4.7, '47/10'])('reads the accuracy %p', (GPSHPositioningError) => {
    const tags = { GPSLatitude: 52, GPSLongitude: 9, GPSHPositioningError };

    expect(parsePhotoMetadata(tags).accuracyM).toBe(4.7);
  });
});
