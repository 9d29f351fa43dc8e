import type { photos as english } from '../en/photos';
import type { Translation } from '../types';

export const photos: Translation<typeof english> = {
  viewer: 'Fotoansicht',
  position: 'Foto {{number}} von {{total}}',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  zoomHint: 'Zum Vergrößern aufziehen oder doppelt tippen.',
  offline: 'Das Original wird geladen, sobald Sie Netz haben.',
  notUploaded: 'Dieses Foto ist vom anderen Telefon noch nicht angekommen.',
  undecodable: 'Dieses Telefon kann das Foto nicht anzeigen. Teilen Sie es mit einer anderen App.',
};
