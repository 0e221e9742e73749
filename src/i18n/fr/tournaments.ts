import type { tournaments as source } from '../en/tournaments';
import type { Translation } from '../types';

export const tournaments: Translation<typeof source> = {
  title: 'Tournois',
  add: 'Ajouter un tournoi',
  search: 'Nom ou lieu',
  status: { running: 'En cours', upcoming: 'À venir', past: 'Passés' },
  recordLabel: 'Victoires : {{wins}}, défaites : {{losses}}',
  summary: {
    next: 'Prochain : {{name}}, {{date}}',
    total_one: '{{count}} tournoi',
    total_other: '{{count}} tournois',
  },
  empty: {
    title: 'Pas encore de tournoi',
    message: 'Ajoutez un tournoi ou une saison de championnat pour regrouper ses matchs.',
    action: 'Créer un premier tournoi',
  },
  detail: {
    startsIn: 'Dans {{dayCount}} jours',
    record: 'Victoires – défaites',
    ownRecord: 'Vos propres matchs',
    noResult: 'Pas encore de résultat',
    noMatches: {
      title: 'Pas encore de match',
      message: 'Notez vos matchs au fil des tours, et votre bilan s’affichera ici.',
    },
  },
  plan: {
    title: 'Heure de début et rappel',
    add: 'Ajouter une heure et un rappel',
    withReminder: 'Rappel activé',
    withoutReminder: 'Aucun rappel',
  },
  form: {
    newTitle: 'Nouveau tournoi',
    editTitle: 'Modifier le tournoi',
    name: 'Nom',
    startDate: 'Premier jour',
    endDate: 'Dernier jour',
    locationPlaceholder: 'Salle ou ville',
    level: 'Niveau',
    levelPlaceholder: 'Choisissez ou saisissez',
    levels: {
      club: 'Interne',
      local: 'Départemental',
      regional: 'Régional',
      national: 'National',
      international: 'International',
    },
    saved: 'Tournoi enregistré',
  },
  deletion: {
    title: 'Supprimer « {{name}} » ?',
    message: 'Il sera retiré de l’agenda, avec son éventuel rappel. Cette action est définitive.',
    messageWithMatches_one:
      'Son match reste dans votre journal. Le tournoi sera retiré de l’agenda, avec son éventuel rappel.',
    messageWithMatches_other:
      'Ses {{count}} matchs restent dans votre journal. Le tournoi sera retiré de l’agenda, avec son éventuel rappel.',
    done: 'Tournoi supprimé',
  },
};
