import type { home as source } from '../en/home';
import type { Translation } from '../types';

export const home: Translation<typeof source> = {
  title: 'En {{month}}',
  record: 'Victoires – défaites',
  noMatches: 'Aucun résultat ce mois-ci',
  practiceTime: 'Entraînement',
  sessions: 'Séances',
  sessionCount: '{{sessionCount}}',
  welcome: {
    title: 'Bienvenue sur Rallybook',
    heading: 'Votre première page vous attend',
    message: 'Notez une séance ou un match, et le bilan du mois s’affichera ici.',
    privacy: 'Aucun compte requis.\nVotre journal reste sur ce téléphone.',
    returning: 'Vous utilisiez déjà Rallybook ?',
    restore: 'Restaurer le journal',
    signIn: 'Se connecter',
  },
};
