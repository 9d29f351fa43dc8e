export const errors = {
  unknown: 'Something went wrong. Please try again.',
  disk_full:
    'Your phone’s storage is full. Free up some space and try again. Nothing you already saved is lost.',
  unsupported_photo:
    'This is not a photo that Trenchline can use. Choose a JPEG, PNG, HEIC, WebP or TIFF file.',
  photo_too_large: 'This photo is larger than 200 MB.',
} as const;
