import type { log as source } from '../en/log';
import type { Translation } from '../types';

export const log: Translation<typeof source> = {
  segments: { practice: 'Training', matches: 'Spiele' },
  search: 'Suchen',
  closeSearch: 'Suche schließen',
  searchLabel: { practice: 'Übung, Ort oder Notiz', matches: 'Spieler, Team oder Notiz' },
  noMatches: {
    title: 'Noch keine Spiele',
    message: 'Trage die Sätze ein, Rallybook berechnet das Ergebnis.',
    action: 'Erstes Spiel eintragen',
  },
};
