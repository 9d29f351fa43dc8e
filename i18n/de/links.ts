import type { links as english } from '../en/links';
import type { Translation } from '../types';

export const links: Translation<typeof english> = {
  label: 'Verknüpft mit',
  search: 'Nach Namen suchen',
  truncated: 'Die ersten {{count}} Treffer. Weitere finden Sie über die Suche.',
  title: {
    any: 'Element oder Aufgabe wählen',
    feature: 'Element wählen',
    task: 'Aufgabe wählen',
  },
  target: { feature: 'Auf der Karte', task: 'Aufgaben' },
  empty: {
    feature: {
      title: 'Die Karte ist noch leer',
      message: 'Trassen und Objekte zeichnet die Projektleitung.',
    },
    task: { title: 'Noch keine Aufgaben', message: 'Aufgaben legt die Projektleitung an.' },
    search: {
      title: 'Nichts gefunden',
      message: 'Prüfen Sie die Schreibweise oder versuchen Sie ein kürzeres Wort.',
    },
  },
};
