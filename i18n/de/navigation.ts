import type { navigation as english } from '../en/navigation';
import type { Translation } from '../types';

export const navigation: Translation<typeof english> = {
  tabs: {
    map: 'Karte',
    work: 'Arbeit',
    documents: 'Dokumente',
    reports: 'Berichte',
  },
  backToProjects: 'Zurück zu den Projekten',
  capture: {
    title: 'Erfassen',
    report: 'Meldung',
    reportDescription: 'Fortschritt, Fotos und Position zu einer Aufgabe',
    photo: 'Foto',
    photoDescription: 'Wird in Dokumente unter Fotos abgelegt',
    scan: '3D-Scan',
    scanDescription: 'Den Graben vor dem Verfüllen aufnehmen',
  },
  menu: {
    title: 'Projektmenü',
    edit: 'Projekt bearbeiten',
    import: 'Planung importieren',
    gisExport: 'Für GIS exportieren',
  },
  firstSync: {
    loading: 'Projekt wird geladen',
    offline: 'Teilweise geladen. Der Rest folgt online.',
  },
  projectGone: {
    title: 'Dieses Projekt ist nicht mehr verfügbar',
    message:
      'Es wurde gelöscht oder Sie sind kein Mitglied mehr. Die Projektleitung kann Sie erneut einladen.',
  },
  managersOnly: {
    title: 'Nur für die Projektleitung',
    message: 'Bitten Sie die Projektleitung um diese Änderung.',
  },
  notFound: {
    title: 'Dieser Link führt ins Leere',
    message: 'Er ist vielleicht unvollständig oder veraltet.',
  },
  crash: {
    title: 'Etwas ist schiefgegangen',
    message: 'Alles Gespeicherte ist noch auf diesem Telefon und wird wie gewohnt gesendet.',
  },
  storageFailed: {
    title: 'Ihre Daten ließen sich nicht öffnen',
    message:
      'Prüfen Sie den freien Speicher und versuchen Sie es erneut. Installieren Sie die App nicht neu: Ungesendetes ginge verloren.',
  },
};
