import type { more as source } from '../en/more';
import type { Translation } from '../types';

export const more: Translation<typeof source> = {
  profile: {
    title: 'Mein Profil',
    create: 'Name und Spielertyp eintragen',
    edit: 'Profil ändern',
  },
  language: {
    title: 'Sprache',
    system: 'System ({{language}})',
  },
  theme: {
    title: 'Design',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  about: {
    title: 'Über Rallybook',
    summary: 'Version, Datenschutz und Lizenzen',
    tagline: 'Dein Tischtennis-Tagebuch',
    version: 'Version {{version}}',
  },
  privacy: {
    title: 'Datenschutz',
    storage: {
      title: 'Auf diesem Handy gespeichert',
      text: 'Rallybook funktioniert offline und ohne Konto. Dein Tagebuch landet nicht im Backup von iCloud oder Google.',
    },
    tracking: {
      title: 'Kein Tracking',
      text: 'Die App enthält keine Werbung, keine Nutzungsanalyse und keine Absturzberichte.',
    },
    sync: {
      title: 'Synchronisierung ist freiwillig',
      text: 'Meldest du dich zum Synchronisieren an, speichert der Server deine E-Mail-Adresse und eine Kopie deines Tagebuchs, auch deine Notizen zu anderen Spielern. Die Kopie ist nicht Ende-zu-Ende-verschlüsselt. Löschst du dein Konto, wird beides gelöscht.',
    },
    sharing: {
      title: 'Du entscheidest, was du teilst',
      text: 'Exporte und Spielbilder gehen nur dorthin, wohin du sie schickst. Wer einen Export hat, kann ihn lesen.',
    },
  },
  licenses: {
    title: 'Lizenzen',
    summary: 'Freie Schriften und Bibliotheken',
    introduction: 'Rallybook baut auf diesen Open-Source-Projekten auf. Danke an alle Beteiligten.',
    fonts: 'Schriften',
    libraries: 'Bibliotheken',
  },
};
