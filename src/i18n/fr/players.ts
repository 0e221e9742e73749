import type { players as source } from '../en/players';
import type { Translation } from '../types';

export const players: Translation<typeof source> = {
  title: 'Joueurs',
  description: 'Adversaires et partenaires',
  count_one: '{{count}} joueur',
  count_other: '{{count, number}} joueurs',
  style: {
    attacker: 'Attaquant',
    'all-round': 'Allround',
    defender: 'Défenseur',
    'pips-hitter': 'Attaquant picots',
    unknown: 'Inconnu',
  },
  hand: { right: 'Droitier', left: 'Gaucher' },
  grip: { shakehand: 'Orthodoxe', penhold: 'Porte-plume' },
  side: { fh: 'Coup droit', bh: 'Revers' },
  rubberType: {
    inverted: 'Backside',
    shortPips: 'Picots courts',
    longPips: 'Picots longs',
    antiSpin: 'Anti-top',
  },
  add: 'Ajouter un joueur',
  search: 'Nom ou club',
  record: 'Victoires : {{wins}}, défaites : {{losses}}',
  empty: {
    title: 'Pas encore de joueur',
    message: 'Notez le jeu de vos adversaires et relisez leur fiche avant le prochain match.',
  },
  form: {
    newTitle: 'Nouveau joueur',
    own: {
      title: 'Mon profil',
      saved: 'Profil enregistré',
      notesPlaceholder: 'Votre bois, l’épaisseur des mousses, le dernier collage',
    },
    other: {
      title: 'Modifier le joueur',
      saved: 'Joueur enregistré',
      notesPlaceholder: 'Ses services, ses points faibles, ce qui a marché',
    },
    duplicateName:
      '{{name}} figure déjà dans votre liste. N’enregistrez que s’il s’agit d’une autre personne.',
    club: 'Club',
    style: 'Style de jeu',
    hand: 'Main de jeu',
    grip: 'Prise de raquette',
    rubber: { fh: 'Revêtement coup droit', bh: 'Revêtement revers' },
    rubberName: 'Marque et modèle',
  },
  detail: {
    title: 'Joueur',
    headToHead: 'Face-à-face',
    asPartner: 'Ensemble en double',
    noResults: 'Pas encore de résultat',
    recentMatches: 'Derniers matchs',
    showRecent: 'Voir moins',
    addDetails: 'Quel est son jeu ?',
    addDetailsHint: 'Ajoutez son style, ses revêtements et vos notes',
  },
  deletion: {
    title: 'Supprimer {{name}} ?',
    withMatches_one:
      'Ce joueur figure dans {{count}} match, qui reste dans votre journal avec la mention « Joueur supprimé ». Cette action est définitive.',
    withMatches_other:
      'Ce joueur figure dans {{count, number}} matchs, qui restent dans votre journal avec la mention « Joueur supprimé ». Cette action est définitive.',
    noMatches: 'Ce joueur ne figure dans aucun match. Cette action est définitive.',
    done: 'Joueur supprimé',
  },
};
