import type { camera as english } from '../en/camera';
import type { Translation } from '../types';

export const camera: Translation<typeof english> = {
  takePhoto: 'Foto aufnehmen',
  torchOn: 'Licht einschalten',
  torchOff: 'Licht ausschalten',
  photoCount_one: '{{count}} Foto',
  photoCount_other: '{{count}} Fotos',
  limitReached: 'Sie haben die Höchstzahl von {{count}} Fotos erreicht.',
  notSaved: 'Dieses Foto wurde nicht gespeichert',
  allow: 'Kamera erlauben',
  deniedTitle: 'Die Kamera ist ausgeschaltet',
  deniedMessage: 'Erlauben Sie Trenchline den Zugriff auf die Kamera, um vor Ort zu fotografieren.',
  failedTitle: 'Die Kamera startet nicht',
  failedMessage: 'Schließen Sie andere Apps, die die Kamera nutzen, und versuchen Sie es erneut.',
  gps: {
    on: 'GPS',
    good: 'GPS ±{{accuracy}}',
    weak: 'Schwaches GPS ±{{accuracy}}',
    searching: 'GPS wird gesucht',
    off: 'Keine Position',
  },
};
