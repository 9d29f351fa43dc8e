import type { auth as english } from '../en/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof english> = {
  signIn: 'Anmelden',
  tagline: 'Ihre Projekte, Trassen und Meldungen, mit oder ohne Empfang.',
  email: 'E-Mail',
  emailPlaceholder: 'name@firma.de',
  password: 'Passwort',
  requestLink: 'Anmeldelink per E-Mail',
  linkHint: 'Eingeladen oder Passwort vergessen? Mit dem Link melden Sie sich ohne Passwort an.',
  offline: 'Kein Empfang. Zum Anmelden brauchen Sie eine Verbindung.',
  expired: 'Bitte melden Sie sich erneut an. Ihre ungesendete Arbeit ist noch auf diesem Telefon.',
  linkSent: {
    title: 'Sehen Sie in Ihr Postfach',
    message:
      'Falls es für {{email}} ein Konto gibt, ist ein Anmeldelink unterwegs. Öffnen Sie ihn auf diesem Telefon. Er gilt einmal.',
    resend: 'Erneut senden',
    resent: 'Link erneut gesendet',
  },
  backToSignIn: 'Zurück zur Anmeldung',
  link: {
    verifying: 'Sie werden angemeldet …',
    expiredTitle: 'Dieser Link ist abgelaufen',
    expiredMessage: 'Ein Anmeldelink gilt nur einmal und nur für kurze Zeit.',
    requestNew: 'Neuen Link anfordern',
    failedTitle: 'Die Anmeldung hat nicht geklappt',
    signedInTitle: 'Sie sind bereits angemeldet',
    signedInMessage:
      'Dieses Telefon ist als {{email}} angemeldet. Gilt der Link für jemand anderen, bleibt Ungesendetes hier, bis Sie sich wieder anmelden.',
    useLink: 'Mit diesem Link anmelden',
    staySignedIn: 'Angemeldet bleiben',
    signedIn: 'Sie sind angemeldet',
    setPassword: 'Neues Passwort festlegen',
  },
  welcome: {
    title: 'Willkommen',
    message: 'Sagen Sie Ihrem Team, wer Sie sind, und wählen Sie ein Passwort für das nächste Mal.',
    skip: 'Später erledigen',
  },
  name: 'Ihr Name',
  nameHint: 'Steht an Ihren Meldungen und Kommentaren.',
  newPassword: 'Neues Passwort',
  passwordHint: 'Mindestens {{count}} Zeichen.',
};
