import type { calendar as source } from '../en/calendar';
import type { Translation } from '../types';

export const calendar: Translation<typeof source> = {
  schedule: 'Planifier',
  scheduleEvent: 'Planifier un événement',
  logIt: 'Noter',
  dateAndTime: '{{date}}, {{time}}',
  monthPractice: 'Séances en {{month}}',
  monthRecord: 'Bilan en {{month}}',
  openTournament: 'Matchs et résultats',
  eventType: {
    training: 'Entraînement',
    tournament: 'Tournoi',
  },
  legend: {
    practice: 'Séance',
    match: 'Match',
    training: 'Prévu',
    tournament: 'Tournoi',
  },
  markerCount: {
    practice_one: '{{count}} séance',
    practice_other: '{{count}} séances',
    match_one: '{{count}} match',
    match_other: '{{count}} matchs',
    training_one: '{{count}} séance prévue',
    training_other: '{{count}} séances prévues',
    tournament_one: '{{count}} tournoi',
    tournament_other: '{{count}} tournois',
  },
  day: {
    nothingLogged: 'Rien de noté ce jour-là.',
    nothingPlanned: 'Cette journée est encore libre.',
    nothingForFilter: 'Rien ne correspond au filtre ce jour-là.',
    showMore: 'Afficher la suite',
  },
  status: {
    logged: 'Noté',
    notLogged: 'Pas encore noté',
  },
  upcoming: {
    title: 'À venir',
    thisWeek: 'Cette semaine',
    nextWeek: 'La semaine prochaine',
    emptyTitle: 'Rien de prévu',
    emptyMessage: 'Planifiez vos séances et vos tournois pour recevoir un rappel à temps.',
    invitation: 'Planifiez une séance ou un tournoi',
  },
  form: {
    newTitle: 'Nouvel événement',
    editTitle: 'Modifier l’événement',
    type: 'Type d’événement',
    title: 'Titre',
    notesPlaceholder: {
      training: 'Que voulez-vous travailler ?',
      tournament: 'Pointage, trajet, affaires à emporter',
    },
    saved: 'Enregistré dans l’agenda',
  },
  repeat: {
    label: 'Répétition',
    none: 'Une seule fois',
    weekly: 'Chaque semaine',
    change: 'Changer',
    until: 'Jusqu’au',
    everyWeek: 'Chaque {{weekdays}}',
    untilDate: 'Jusqu’au {{date}}',
    occurrenceCount_one: '{{count}} séance',
    occurrenceCount_other: '{{count}} séances',
  },
  series: {
    question: {
      edit: 'Quelles séances modifier ?',
      changeRepeat: 'Modifier la répétition à partir de cette séance ?',
      delete: 'Quelles séances supprimer ?',
    },
    followingCount_one: 'Cette séance se répète encore une fois.',
    followingCount_other: 'Cette séance se répète encore {{count}} fois.',
    scope: {
      single: 'Celle-ci seulement',
      following: 'Celle-ci et les suivantes',
    },
  },
  deletion: {
    title: 'Supprimer cet événement ?',
    message: 'Il sera retiré de l’agenda, avec son éventuel rappel. Cette action est définitive.',
    tournamentMessage:
      'L’heure, le rappel et les notes seront supprimés. Le tournoi et ses matchs sont conservés.',
    done_one: 'Événement supprimé',
    done_other: '{{count}} séances supprimées',
  },
};
