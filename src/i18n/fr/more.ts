import type { more as source } from '../en/more';
import type { Translation } from '../types';

export const more: Translation<typeof source> = {
  profile: {
    title: 'Mon profil',
    create: 'Ajouter nom et style de jeu',
    edit: 'Modifier mon profil',
  },
  language: { title: 'Langue', system: 'Système ({{language}})' },
  theme: { title: 'Thème', system: 'Système', light: 'Clair', dark: 'Sombre' },
  about: {
    title: 'À propos',
    summary: 'Version, confidentialité et licences',
  },
};
