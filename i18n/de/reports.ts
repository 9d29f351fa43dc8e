import type { reports as english } from '../en/reports';
import type { Translation } from '../types';

export const reports: Translation<typeof english> = {
  title: 'Berichte',
  period: {
    week: '7 Tage',
    month: '30 Tage',
    all: 'Gesamt',
    custom: 'Zeitraum',
    customTitle: 'Zeitraum wählen',
    start: 'Erster Tag',
    end: 'Letzter Tag',
    apply: 'Zeitraum anzeigen',
    inFuture: 'Der letzte Tag darf nicht nach heute liegen.',
    endBeforeStart: 'Der letzte Tag darf nicht vor dem ersten liegen.',
    until: 'Gesamt bis {{day}}',
    asOfToday: 'Stand heute',
    asOf: 'Stand {{day}}',
    inPeriod: 'im Zeitraum',
  },
  figures: {
    progress: 'Fortschritt',
    built: 'Gebaut',
    overdue: 'Überfällig',
  },
  built: {
    title: 'Gebaut und geplant',
    summary: '{{built}} von {{planned}} Trasse',
    ofPlanned: 'von {{planned}}',
    barLabel: '{{name}}: {{built}} gebaut von {{planned}} geplant',
    empty:
      'Arbeitspakete erscheinen hier, sobald sie eine geplante Länge oder eine Aufgabe an einer Trasse haben.',
  },
  status: {
    title: 'Aufgaben nach Status',
    unit_one: 'Aufgabe',
    unit_other: 'Aufgaben',
    empty: 'Noch keine Aufgaben.',
  },
  packages: {
    title: 'Fortschritt je Arbeitspaket',
    doneCount_one: '{{doneCount}} von 1 Aufgabe erledigt',
    doneCount_other: '{{doneCount}} von {{count}} Aufgaben erledigt',
    showMore: 'Weitere anzeigen',
  },
  trend: {
    title: 'Gebaute Länge im Verlauf',
    empty: 'Es wurde noch keine gebaute Länge gemeldet.',
  },
  evidence: {
    title: 'Dokumentierter Anteil',
    lengths: '{{documented}} der bearbeiteten {{required}} haben ein Foto oder einen Scan',
    missing: '{{length}} fehlen',
    moreRoutes_one: 'Bei 1 weiteren Trasse fehlen Nachweise.',
    moreRoutes_other: 'Bei {{count}} weiteren Trassen fehlen Nachweise.',
    showOnMap: 'Lücken auf der Karte zeigen',
    empty:
      'Sobald an einer Trasse gebaut wird, sehen Sie hier, wie viel davon Fotos oder Scans hat.',
  },
  tasks: {
    asOf: 'Aufgaben, {{cutoff}}',
    built: 'Aufgaben mit gemeldeter Länge\n{{period}}',
    emptyTitle: 'Keine Aufgaben',
    emptyMessage: 'Im gewählten Zeitraum zählt keine Aufgabe zu dieser Zahl.',
  },
  empty: {
    title: 'Noch nichts auszuwerten',
    manager: 'Legen Sie Aufgaben und Trassen an. Die Diagramme füllen sich mit den Meldungen.',
    member: 'Diagramme erscheinen hier, sobald die Projektleitung Aufgaben oder Trassen anlegt.',
    action: 'Arbeit planen',
    pastTitle: 'Nichts in diesem Zeitraum',
    past: 'Das Projekt hatte noch keine Aufgaben oder Trassen. Wählen Sie einen späteren Zeitraum.',
  },
  export: {
    open: 'Export',
    title: 'Exportieren',
    pdf: 'PDF-Bericht',
    pdfHint: 'Kennzahlen, Diagramme, Trassen und Meldungen mit Fotos. Auch offline.',
    zip: 'ZIP mit allen Nachweisen',
    zipHint: 'Das PDF sowie Originalfotos, Scans, Dokumente und Tabellen.',
    gis: 'Kartendaten für GIS',
    gisHint: 'GeoPackage, Shapefile oder GeoJSON.',
    incomplete:
      'Das Projekt wird noch auf dieses Telefon geladen. Ein jetzt erstelltes PDF ist unvollständig.',
    working: 'PDF wird erstellt',
    workingHint: 'Bitte geöffnet lassen. Viele Fotos brauchen etwas Zeit.',
    failed: 'Das PDF wurde nicht erstellt',
    openPdf: 'Öffnen',
    notStored: 'nicht im Projekt gespeichert',
    latestZip: 'Ihr letztes ZIP',
    zipOf: 'ZIP, {{period}}',
  },
};
