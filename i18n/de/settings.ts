import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  title: 'Sync & Einstellungen',
  account: 'Konto',
  changeName: 'Namen ändern',
  nameSaved: 'Name gespeichert',
  password: {
    change: 'Passwort ändern',
    set: 'Passwort festlegen',
    description: 'Meldet andere Telefone ab',
    current: 'Aktuelles Passwort',
    currentHint: 'Lassen Sie das Feld leer, wenn Sie sich gerade per Link angemeldet haben.',
    saved: 'Passwort gespeichert',
  },
  language: 'Sprache',
  languageName: {
    en: 'English',
    de: 'Deutsch',
  },
  offlineMaps: 'Offline-Karten',
  savedAreas_one: '1 Ausschnitt · {{size}}',
  savedAreas_other: '{{count}} Ausschnitte · {{size}}',
  storage: {
    title: 'Speicher',
    unsent: 'Ungesendet',
    pinned: 'Offline',
    cache: 'Cache',
    clear: 'Cache leeren',
    clearDescription: 'Ungesendetes und Offline-Dateien bleiben',
    clearTitle: 'Cache leeren?',
    clearMessage: 'Bereits geöffnete Fotos und Dateien brauchen danach wieder eine Verbindung.',
    cleared: 'Cache geleert',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message: 'Zum erneuten Anmelden brauchen Sie eine Verbindung.',
    unsentTitle_one: '{{count}} Eintrag ist noch nicht gesendet',
    unsentTitle_other: '{{count}} Einträge sind noch nicht gesendet',
    unsentMessage:
      'Ihr Team sieht diese Arbeit erst, wenn Sie sich auf diesem Telefon wieder anmelden.',
    anyway: 'Trotzdem abmelden',
  },
  version: 'Trenchline {{version}}',
};
