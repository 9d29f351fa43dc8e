import type { download as english } from '../en/download';
import type { Translation } from '../types';

export const download: Translation<typeof english> = {
  progress: 'Wird heruntergeladen',
  received: '{{received}} von {{size}}',
  start: '{{size}} herunterladen',
  missingTitle: 'Noch nicht auf diesem Telefon',
  offline: 'Die Datei ({{size}}) wird geladen, sobald Sie Empfang haben.',
  cellular: 'Sie nutzen mobile Daten. Laden Sie die Datei jetzt oder warten Sie auf WLAN.',
  available: 'Nach dem Herunterladen öffnet sich die Datei auch ohne Empfang.',
  pendingTitle: 'Wird noch hochgeladen',
  pending:
    'Das andere Telefon hat die Datei noch nicht ganz gesendet. Große Dateien warten auf WLAN.',
};
