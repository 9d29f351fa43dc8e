import type { errors as english } from '../en/errors';
import type { Translation } from '../types';

export const errors: Translation<typeof english> = {
  unknown: 'Etwas ist schiefgegangen. Bitte versuchen Sie es erneut.',
  disk_full:
    'Der Speicher Ihres Telefons ist voll. Schaffen Sie Platz und versuchen Sie es erneut. Bereits Gespeichertes bleibt erhalten.',
  unsupported_photo:
    'Dieses Foto kann Trenchline nicht verwenden. Wählen Sie eine JPEG-, PNG-, HEIC-, WebP- oder TIFF-Datei.',
  photo_too_large: 'Dieses Foto ist größer als 200 MB.',
};
