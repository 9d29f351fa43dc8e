export const photos = {
  viewer: 'Photo viewer',
  position: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  zoomHint: 'Pinch or double-tap to zoom.',
  offline: 'The full photo loads when you have a signal.',
  notUploaded: 'This photo has not arrived from the other phone yet.',
  undecodable: 'This phone cannot show the photo. Share it to open it in another app.',
} as const;
