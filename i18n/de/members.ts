import type { members as english } from '../en/members';
import type { Translation } from '../types';

export const members: Translation<typeof english> = {
  title: 'Mitglieder',
  inviteTitle: 'Mitglied einladen',
  inviteHint: 'Die Person erhält eine E-Mail mit einem Anmeldelink.',
  sendInvitation: 'Einladung senden',
  invited: 'Einladung ist unterwegs',
  invitedOffline: 'Die Einladung wird gesendet, sobald Sie online sind',
  role: 'Rolle',
  you: '{{name}} (Sie)',
  section: {
    manager: 'Projektleitung',
    field: 'Baustellenteam',
    viewer: 'Lesezugriff',
    invited: 'Eingeladen',
  },
  roleDescription: {
    manager: 'Plant, verteilt und prüft die Arbeit und verwaltet Mitglieder.',
    field: 'Meldet Fortschritt und nimmt Fotos und Scans auf.',
    viewer: 'Sieht alles und kann kommentieren.',
  },
  aloneHint: 'Laden Sie Ihr Team und Ihren Auftraggeber zu diesem Projekt ein.',
  notSent: 'Noch nicht gesendet',
  resendTo: 'Einladung an {{email}} erneut senden',
  resent: 'Einladung erneut gesendet',
  saveRole: 'Rolle ändern',
  roleChanged: 'Rolle geändert. Sie gilt ab dem nächsten Abgleich.',
  ownRole: {
    title: 'Projektleitung abgeben?',
    message: 'Nur ein anderes Mitglied der Projektleitung kann das rückgängig machen.',
  },
  removal: {
    action: 'Aus dem Projekt entfernen',
    title: '{{name}} entfernen?',
    lastSynced: 'Letzter Abgleich {{time}}.',
    neverSynced: 'Die Person hat dieses Projekt noch nie abgeglichen.',
    unknownSync: 'Der letzte Abgleich ließ sich nicht prüfen.',
    consequence:
      'Das Projekt wird vom Telefon der Person gelöscht, samt noch nicht gesendeter Arbeit. Gesendete Meldungen bleiben.',
    removed: 'Mitglied entfernt',
  },
  leave: {
    action: 'Projekt verlassen',
    title: 'Dieses Projekt verlassen?',
    message: 'Das Projekt wird von diesem Telefon gelöscht, samt noch nicht gesendeter Arbeit.',
  },
  withdrawal: {
    action: 'Einladung zurückziehen',
    title: 'Einladung an {{name}} zurückziehen?',
    withdrawn: 'Einladung zurückgezogen',
  },
};
