import type { model as english } from '../en/model';
import type { Translation } from '../types';

export const model: Translation<typeof english> = {
  viewer: '3D-Modell',
  gestures: 'Zum Drehen ziehen. Mit zwei Fingern verschieben und zoomen.',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  resetView: 'Ansicht zurücksetzen',
  opening: 'Modell wird geöffnet…',
  texturesOmitted: 'Ohne Texturen dargestellt',
  cannotShow: 'Dieses Modell lässt sich hier nicht anzeigen',
  openElsewhere: 'In anderer App öffnen',
  reason: {
    tooLarge: 'Es ist größer als {{limit}} und damit zu groß für die Anzeige auf dem Telefon.',
    compressed: 'Es ist auf eine Art komprimiert, die diese Anzeige nicht entpacken kann.',
    unreadable: 'Die Datei ist beschädigt, leer oder in einer unbekannten Form gespeichert.',
  },
};
