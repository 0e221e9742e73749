import type { more as source } from '../en/more';
import type { Translation } from '../types';

export const more: Translation<typeof source> = {
  profile: {
    title: 'Mon profil',
    create: 'Ajouter nom et style de jeu',
    edit: 'Modifier mon profil',
  },
  language: {
    title: 'Langue',
    system: 'Système ({{language}})',
  },
  theme: {
    title: 'Thème',
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  about: {
    title: 'À propos',
    summary: 'Version, confidentialité et licences',
    tagline: 'Votre journal de tennis de table',
    version: 'Version {{version}}',
  },
  privacy: {
    title: 'Confidentialité',
    storage: {
      title: 'Stocké sur ce téléphone',
      text: 'Rallybook fonctionne hors ligne et sans compte. Votre journal est exclu des sauvegardes iCloud et Google.',
    },
    tracking: {
      title: 'Aucun pistage',
      text: 'L’app ne contient ni publicité, ni mesure d’audience, ni rapport de plantage.',
    },
    sync: {
      title: 'La synchronisation est facultative',
      text: 'Si vous vous connectez pour synchroniser, le serveur conserve votre adresse e-mail et une copie de votre journal, y compris vos notes sur d’autres joueurs. Cette copie n’est pas chiffrée de bout en bout. Supprimer votre compte efface les deux.',
    },
    sharing: {
      title: 'Vous décidez du partage',
      text: 'Les exports et les images de match ne vont que là où vous les envoyez. Toute personne qui détient un export peut le lire.',
    },
  },
  licenses: {
    title: 'Licences',
    summary: 'Polices et bibliothèques libres',
    introduction: 'Rallybook repose sur ces projets libres. Merci à leurs auteurs.',
    fonts: 'Polices',
    libraries: 'Bibliothèques',
  },
};
