import type { projects as english } from '../en/projects';
import type { Translation } from '../types';

export const projects: Translation<typeof english> = {
  new: 'Neues Projekt',
  greeting: {
    morning: 'Guten Morgen, {{name}}',
    afternoon: 'Guten Tag, {{name}}',
    evening: 'Guten Abend, {{name}}',
  },
  activeCount_one: '{{count}} aktives Projekt',
  activeCount_other: '{{count}} aktive Projekte',
  count_one: '{{count}} Projekt',
  count_other: '{{count}} Projekte',
  search: 'Projekte suchen',
  offline: 'Offline. Änderungen senden wir später.',
  until: 'bis {{date}}',
  from: 'ab {{date}}',
  progress: 'Fortschritt',
  built: 'Gebaut',
  overdue: 'Überfällig',
  empty: {
    title: 'Noch keine Projekte',
    manager: 'Legen Sie ein Projekt an und zeichnen oder importieren Sie dann seine Trassen.',
    member: 'Bitten Sie die Projektleitung um eine Einladung an {{email}}.',
    refresh: 'Erneut prüfen',
  },
  noMatch: {
    title: 'Keine passenden Projekte',
    message: 'Versuchen Sie ein anderes Wort oder einen anderen Filter.',
    reset: 'Alle Projekte anzeigen',
  },
  removed: {
    title: '„{{name}}“ wurde von diesem Telefon entfernt',
    message: 'Das Projekt wurde gelöscht oder Sie sind kein Mitglied mehr.',
    unsent_one: 'Dabei wurde {{count}} ungesendeter Eintrag entfernt.',
    unsent_other: 'Dabei wurden {{count}} ungesendete Einträge entfernt.',
  },
  form: {
    name: 'Name',
    namePlaceholder: 'z. B. Glasfaserausbau Nord',
    sector: 'Sparte',
    status: 'Status',
    description: 'Beschreibung (optional)',
    startDate: 'Beginn',
    endDate: 'Ende',
    noEndDate: 'Offen',
    endBeforeStart: 'Das Ende darf nicht vor dem Beginn liegen.',
    evidenceInterval: 'Foto oder Scan mindestens alle',
    evidenceHint: 'Ein längeres gebautes Trassenstück ohne Foto oder Scan gilt als Lücke.',
    create: 'Projekt anlegen',
    save: 'Änderungen speichern',
    created: 'Projekt angelegt',
    saved: 'Änderungen gespeichert',
  },
  deletion: {
    title: 'Projekt löschen',
    message:
      'Damit löschen Sie Karte, Aufgaben, Meldungen und Dateien von „{{name}}“ für alle. Das lässt sich nicht rückgängig machen.',
    prompt: 'Zur Bestätigung den Projektnamen eingeben',
    confirm: 'Für alle löschen',
    deleted: 'Projekt gelöscht',
  },
};
