import type { log as source } from '../en/log';
import type { Translation } from '../types';

export const log: Translation<typeof source> = {
  segments: { practice: 'Séances', matches: 'Matchs' },
  search: 'Rechercher',
  closeSearch: 'Fermer la recherche',
  searchLabel: { practice: 'Exercice, lieu ou note', matches: 'Joueur, équipe ou note' },
  noMatches: {
    title: 'Pas encore de match',
    message: 'Saisissez le score des manches, Rallybook calcule le résultat.',
    action: 'Noter votre premier match',
  },
};
