import type { exportJob as english } from '../en/exportJob';
import type { Translation } from '../types';

export const exportJob: Translation<typeof english> = {
  sending: 'Ihr Auftrag wird gesendet',
  queued: 'Wartet auf den Server',
  running: '{{percent}} fertig. Sie können weiterarbeiten.',
  queuedOffline: 'Vorgemerkt. Es startet, sobald Sie Empfang haben.',
  sentOffline: 'Der Server hat Ihren Auftrag. Das Ergebnis sehen Sie, sobald Sie Empfang haben.',
  failed: 'Nicht erstellt:\n{{title}}',
  stored: 'in Dokumente › Berichte',
  downloadAndShare: 'Herunterladen und teilen',
};
