import type { gis as english } from '../en/gis';
import type { Translation } from '../types';

export const gis: Translation<typeof english> = {
  title: 'Planung importieren',
  featureCount_one: '1 Objekt',
  featureCount_other: '{{count, number}} Objekte',
  list: {
    heading: 'Datei aus der Planung übernehmen',
    formats:
      'GeoJSON, Shapefile als ZIP, GeoPackage, KML, KMZ, GPX, DXF oder CSV. Sie sehen eine Vorschau, bevor sich etwas ändert.',
    choose: 'Datei wählen',
    earlier: 'Frühere Importe',
    loadFailed: 'Frühere Importe ließen sich nicht laden',
    offline: 'Der Import braucht eine Verbindung.',
  },
  upload: {
    sending: '{{sent}} von {{size}} gesendet',
    needsWifi: '{{size}} · wartet auf WLAN',
    sendNow: 'Jetzt senden',
  },
  state: {
    running: 'Läuft',
    needs_crs: 'Rückfrage',
    ready: 'Bereit',
    applied: 'Importiert',
    undone: 'Rückgängig',
    failed: 'Fehler',
  },
  step: {
    read: '1 Einlesen',
    check: '2 Prüfen',
    import: '3 Übernehmen',
  },
  running: {
    analyse: 'Datei wird gelesen',
    apply: 'Planung wird übernommen',
    undo: 'Import wird zurückgenommen',
    hint: 'Sie können diese Ansicht verlassen. Der Server arbeitet weiter.',
  },
  crs: {
    title: 'Koordinatensystem',
    question: 'Welches Koordinatensystem?',
    explanation:
      'Die Datei nennt keines. Es steht meist im Plankopf; sonst hilft das Planungsbüro.',
    sourcePosition: 'Die Zeichnung beginnt bei X {{x}}, Y {{y}}.',
    common: 'Gängige Systeme',
    code: 'EPSG-Code',
    useCode: 'Code verwenden',
    codeFormat: 'Geben Sie die Ziffern des Codes ein, etwa 25832.',
    change: 'Anderes System wählen',
  },
  failed: {
    title: 'Diese Datei lässt sich nicht importieren',
    otherFile: 'Andere Datei wählen',
  },
  discard: {
    action: 'Import verwerfen',
    title: 'Diesen Import verwerfen?',
    message: 'Das Projekt bleibt unverändert.',
  },
  preview: {
    routeCount: 'Trassen',
    objectCount: 'Punkte',
    areaCount: 'Flächen',
    totalLength: 'Gesamtlänge',
    sample: 'Die Karte zeigt eine Auswahl. Die Zahlen umfassen alles.',
    checkPosition: 'Liegt die Planung auf der Karte falsch, wählen Sie ein anderes System.',
    layers: 'Ebenen',
    allLayers: 'Alle Ebenen',
    moreLayers: 'Weitere Ebenen anzeigen',
    annotation: '{{name}} (Beschriftung)',
    chooseLayer: 'Ebene wählen',
  },
  skipped: {
    count_one: '1 Zeile wird ausgelassen',
    count_other: '{{count, number}} Zeilen werden ausgelassen',
    show: 'Gründe',
    row: '{{layer}}, Zeile {{row}}',
  },
  options: {
    nameColumn: 'Name aus Spalte',
    numberedNames: 'Keine: durchnummerieren',
    typeColumn: 'Typ aus Spalte',
    idColumn: 'Neuer Planstand: Abgleich über Spalte',
    addAll: 'Keine: alles neu anlegen',
    idHint: 'Passende Objekte werden aktualisiert und behalten Status, Aufgaben und Nachweise.',
    tasks: 'Eine Aufgabe je Objekt in',
    noTasks: 'Keine Aufgaben anlegen',
    newPackage: 'Neuem Arbeitspaket',
    packageName: 'Name des Arbeitspakets',
    packageNameRequired: 'Geben Sie dem Arbeitspaket einen Namen.',
    submit_one: '1 Objekt übernehmen',
    submit_other: '{{count, number}} Objekte übernehmen',
  },
  result: {
    title: 'Planung übernommen',
    message: 'Sie erreicht alle Mitglieder mit der nächsten Synchronisierung.',
    withTasks_one:
      'Sie erreicht alle Mitglieder mit der nächsten Synchronisierung, samt 1 neuen Aufgabe.',
    withTasks_other:
      'Sie erreicht alle Mitglieder mit der nächsten Synchronisierung, samt {{count, number}} neuen Aufgaben.',
    createdCount: 'Neu',
    updatedCount: 'Geändert',
    unchangedCount: 'Unverändert',
    showMap: 'Karte anzeigen',
  },
  undo: {
    action: 'Import zurücknehmen',
    title: 'Diesen Import zurücknehmen?',
    done: 'Import zurückgenommen',
    failed: 'Der Import wurde nicht zurückgenommen',
    nothing: 'Von diesem Import ist nichts mehr zu ändern.',
    removedCount: 'Entfernte Objekte: {{count, number}}',
    removedTaskCount: 'Entfernte Aufgaben: {{count, number}}',
    revertedCount: 'Wiederhergestellte Objekte: {{count, number}}',
    keptCount: 'Bearbeitete Objekte, die bleiben: {{count, number}}',
    keptTaskCount: 'Bearbeitete Aufgaben, die bleiben: {{count, number}}',
  },
  export: {
    explanation:
      'Alle Trassen, Flächen und Objekte mit Status, geplanter und gebauter Länge, Tiefe, Verlegeart, Oberfläche und importierten Attributen.',
    format: 'Format',
    submit: 'Exportieren',
    recent: 'Ihre letzten Exporte',
    kind: {
      geopackage: 'GeoPackage',
      shapefile: 'Shapefile',
      geojson: 'GeoJSON',
      zip: 'ZIP',
    },
    hint: {
      geopackage: 'Eine Datei für QGIS und ArcGIS, ohne Kürzungen.',
      shapefile: 'Ein ZIP für ältere Systeme. Spaltennamen werden auf 10 Zeichen gekürzt.',
      geojson: 'Für Webkarten und Skripte. Die meisten erwarten WGS 84.',
    },
  },
  skipReason: {
    no_geometry: 'Keine Geometrie',
    invalid_coordinates: 'Unlesbare Koordinaten',
    unsupported_geometry: 'Weder Punkt noch Linie noch Fläche',
    too_few_vertices: 'Ohne Länge oder Fläche',
    too_many_vertices: 'Zu viele Stützpunkte',
    self_intersecting: 'Der Umriss kreuzt sich selbst',
    outside_crs_area: 'Außerhalb des Koordinatensystems',
    too_many_cells: 'Mehr Zellen als Spaltenköpfe',
    total_row: 'Summenzeile',
    attributes_too_large: 'Zu viel Text in den Attributen',
    paper_space: 'Teil eines Drucklayouts',
    external_link: 'Verweis auf eine andere Datei',
  },
  problem: {
    unsupported_format:
      'Verwenden Sie GeoJSON, Shapefile als ZIP, GeoPackage, KML, KMZ, GPX, DXF oder CSV.',
    dwg_not_supported: 'Das ist eine DWG-Zeichnung. Speichern Sie sie im CAD-Programm als DXF.',
    encrypted_archive: 'Das ZIP hat ein Passwort. Packen Sie es ohne Passwort neu.',
    no_plan_in_archive: 'Das ZIP enthält keine Planung in einem unterstützten Format.',
    unreadable_file: 'Die Datei ist beschädigt oder unvollständig. Exportieren Sie sie neu.',
    syntax_error: 'Die Datei ist in Zeile {{line}} fehlerhaft. Exportieren Sie sie neu.',
    no_coordinate_columns:
      'Die Tabelle hat keine Koordinaten. Sie braucht Spalten wie X und Y, Länge und Breite oder WKT. Gefunden: {{columns}}.',
    ambiguous_coordinate_columns:
      'Mehrere Spalten enthalten Koordinaten: {{columns}}. Behalten Sie nur ein Paar.',
    ambiguous_number:
      '„{{value}}“ in Zeile {{row}} ist mehrdeutig. Speichern Sie die Tabelle ohne Tausendertrennzeichen.',
    no_geometry: 'Die Datei hat keine Geometrie: weder Punkte noch Linien noch Flächen.',
    no_valid_geometry: 'Keine Zeile hat eine brauchbare Geometrie. Zeile {{row}}: {{reason}}.',
    outside_crs_area:
      'X {{x, number}}, Y {{y, number}} liegt außerhalb von {{crsName}}. Die Datei nutzt wohl ein anderes Koordinatensystem.',
    axes_swapped:
      'X {{x, number}}, Y {{y, number}} passt nur vertauscht zu {{crsName}}. Tauschen Sie X und Y in der Datei oder wählen Sie ein anderes System.',
    too_many_features: 'Die Datei hat mehr als {{limit, number}} Objekte. Teilen Sie sie auf.',
    too_many_vertices:
      'Die Datei hat mehr als {{limit, number}} Stützpunkte. Teilen oder vereinfachen Sie sie.',
    too_many_layers: 'Die Datei hat mehr als {{limit, number}} Ebenen.',
    too_many_columns: 'Die Datei hat mehr als {{limit, number}} Spalten.',
    too_many_archive_entries: 'Das ZIP enthält mehr als {{limit, number}} Dateien.',
    unpacked_too_large: 'Die Datei ist entpackt zu groß. Teilen Sie sie auf.',
    missing_id: 'Zeile {{row}} in {{layer}} hat keinen Wert in der Abgleichsspalte.',
    duplicate_id:
      '„{{value}}“ kommt in {{layer}} doppelt vor (Zeile {{row}}). Wählen Sie eine andere Spalte.',
    ambiguous_id:
      '„{{value}}“ in {{layer}} passt zu mehreren Objekten des Projekts. Wählen Sie eine andere Spalte.',
    work_package_not_found: 'Dieses Arbeitspaket gibt es nicht mehr. Wählen Sie ein anderes.',
  },
};
