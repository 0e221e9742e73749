import type { more as source } from '../en/more';
import type { Translation } from '../types';

export const more: Translation<typeof source> = {
  profile: {
    title: 'Mein Profil',
    create: 'Name und Spielertyp eintragen',
    edit: 'Mein Profil bearbeiten',
  },
  language: { title: 'Sprache', system: 'System ({{language}})' },
  theme: { title: 'Design', system: 'System', light: 'Hell', dark: 'Dunkel' },
  about: {
    title: 'Über Rallybook',
    summary: 'Version, Datenschutz und Lizenzen',
  },
};
