import type { pdf as english } from '../en/pdf';
import type { Translation } from '../types';

export const pdf: Translation<typeof english> = {
  title: 'Fortschrittsbericht',
  fileName: 'Bericht {{project}} {{days}}',
  created: 'Erstellt mit Trenchline von {{name}}, {{time}}',
  scope:
    'Zahlen, Diagramme und Tabellen zeigen den Stand vom {{day}}, sofern sie nicht den Zeitraum nennen. „Dokumentiert“ ist der Anteil der gebauten Länge mit Foto oder Scan.',
  builtInPeriod: 'Gebaut im Zeitraum',
  builtInTotal: 'Gebaut insgesamt',
  documented: 'Dokumentiert',
  chartLimit: 'Die ersten {{shownCount}} von {{totalCount}} Arbeitspaketen',
  network: 'Netz',
  gapLegend: 'Nachweislücke (Nachweis alle {{interval}})',
  packages: 'Arbeitspakete',
  routes: 'Trassen',
  overdueTasks: 'Überfällige Aufgaben',
  fieldReports: 'Meldungen im Zeitraum',
  noReports: 'In diesem Zeitraum gab es keine Meldungen.',
  depth: '{{depth}} tief',
  noPosition: 'Keine Position',
  unknownAccuracy: 'Genauigkeit unbekannt',
  unknownTime: 'Zeit unbekannt',
  inaccurate: 'ungenau',
  photoUnavailable: 'Foto auf diesem Telefon nicht verfügbar',
  column: {
    name: 'Name',
    tasksDone: 'Erledigt',
    planned: 'Geplant',
    status: 'Status',
    length: 'Länge',
    gaps: 'Lücken',
    task: 'Aufgabe',
    package: 'Arbeitspaket',
    assignee: 'Zuständig',
    due: 'Fällig',
  },
  review: {
    approved: 'Freigegeben von {{name}}, {{time}}',
    returned: 'Zurückgegeben von {{name}}, {{time}}',
  },
  omitted: {
    rows: 'Diese Tabelle zeigt {{shownCount}} von {{totalCount}} Zeilen. Die übrigen enthält der ZIP-Export.',
    reports:
      'Dieses PDF zeigt die letzten {{shownCount}} von {{totalCount}} Meldungen. Der ZIP-Export enthält alle.',
    photos:
      'Dieses PDF zeigt die letzten {{shownCount}} von {{totalCount}} Fotos. Der ZIP-Export enthält alle Originale.',
    reportPhotos_one: '1 Foto dieser Meldung ist nur im ZIP-Export enthalten.',
    reportPhotos_other: '{{count}} Fotos dieser Meldung sind nur im ZIP-Export enthalten.',
    unavailablePhotos_one: '1 Foto war auf diesem Telefon nicht verfügbar; siehe ZIP-Export.',
    unavailablePhotos_other:
      '{{count}} Fotos waren auf diesem Telefon nicht verfügbar; siehe ZIP-Export.',
    features_one: '1 kleines Element ist nicht gezeichnet. Der ZIP-Export enthält es als GeoJSON.',
    features_other:
      '{{count}} kleine Elemente sind nicht gezeichnet. Der ZIP-Export enthält sie als GeoJSON.',
  },
};
