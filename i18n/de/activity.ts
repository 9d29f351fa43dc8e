import type { activity as english } from '../en/activity';
import type { Translation } from '../types';

export const activity: Translation<typeof english> = {
  title: 'Verlauf',
  showOlder: 'Ältere anzeigen',
  created: 'Angelegt von {{name}}',
  changed: 'Geändert von {{name}}',
  fieldChange: '{{field}}: {{from}} → {{to}}',
  fieldEdited: '{{field}} bearbeitet',
  report: {
    correction: 'Korrektur',
    noPosition: 'ohne Position',
    inaccurate: 'Ungenaue Position, ±{{accuracy}}',
    built: '{{length}} gebaut',
    depth: '{{depth}} tief',
    photosArriving_one: '{{count}} Foto ist noch nicht angekommen',
    photosArriving_other: '{{count}} Fotos sind noch nicht angekommen',
    photosMissing_one: '{{count}} Foto fehlt: noch nicht gesendet oder gelöscht',
    photosMissing_other: '{{count}} Fotos fehlen: noch nicht gesendet oder gelöscht',
    failed: 'Auf Ihrem Telefon gesichert, aber das Senden ist fehlgeschlagen.',
    showReason: 'Grund',
    approvedBy: 'Freigegeben von {{name}}',
    returnedBy: 'Zurückgegeben von {{name}}',
    correct: 'Korrektur melden',
    corrected: 'Eine Korrektur wurde gemeldet.',
    subjectDeleted: '{{name}} (gelöscht)',
  },
};
