import type { download as english } from '../en/download';
import type { Translation } from '../types';

export const download: Translation<typeof english> = {
  progress: 'Wird heruntergeladen',
  received: '{{received}} von {{size}}',
  start: '{{size}} herunterladen',
  missingTitle: 'Noch nicht auf diesem Telefon',
  offline: 'Zum Laden der Datei ({{size}}) brauchen Sie Empfang.',
  schedule: 'Später laden',
  scheduled: 'Die Datei wird geladen, sobald Sie Empfang haben, und bleibt dann offline verfügbar.',
  scheduledForWifi: 'Die Datei wird im WLAN geladen und bleibt dann offline verfügbar.',
  cellular: 'Sie nutzen mobile Daten. Laden Sie die Datei jetzt oder warten Sie auf WLAN.',
  available: 'Nach dem Herunterladen öffnet sich die Datei auch ohne Empfang.',
  pendingTitle: 'Wird noch hochgeladen',
  pending:
    'Das andere Telefon hat die Datei noch nicht ganz gesendet. Große Dateien warten auf WLAN.',
};
