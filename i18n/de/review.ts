import type { review as english } from '../en/review';
import type { Translation } from '../types';

export const review: Translation<typeof english> = {
  title: 'Meldungen',
  pendingCount_one: '{{count}} Meldung zu prüfen',
  pendingCount_other: '{{count}} Meldungen zu prüfen',
  approve: 'Freigeben',
  approved: 'Meldung freigegeben',
  return: 'Zurückgeben',
  returnTitle: 'Meldung zurückgeben',
  returnSubmit: 'Zur Korrektur zurückgeben',
  returned: 'Meldung zurückgegeben',
  reason: 'Was muss korrigiert werden?',
  reasonHint: 'Die Meldung bleibt erhalten, ihre gebaute Länge zählt aber nicht mehr.',
  returnedToYou: 'An Sie zurückgegeben',
  empty: {
    pending: { title: 'Nichts zu prüfen', message: 'Neue Meldungen erscheinen hier.' },
    returned: { title: 'Nichts zurückgegeben', message: 'Zurückgegebene Meldungen stehen hier.' },
    approved: { title: 'Nichts freigegeben', message: 'Freigegebene Meldungen stehen hier.' },
    all: { title: 'Noch keine Meldungen', message: 'Hier bleibt jede Meldung erhalten.' },
  },
};
