import type { practice as source } from '../en/practice';
import type { Translation } from '../types';

export const practice: Translation<typeof source> = {
  title: 'Entraînement',
  startTime: 'Début',
  endTime: 'Fin',
  duration: 'Durée',
  otherDuration: 'Autre',
  durationInMinutes: 'Durée en minutes',
  minuteUnit: 'min',
  locationPlaceholder: 'Salle ou club',
  form: {
    newTitle: 'Nouvelle séance',
    editTitle: 'Modifier la séance',
    repeatLast: 'Reprendre la dernière séance',
    activities: 'Exercices travaillés',
    showAll: 'Voir tous les exercices',
    showFewer: 'Voir moins',
    itemMinutes: 'Minutes par exercice',
    optional: 'Facultatif',
    itemTotal: '{{enteredMin}} sur {{durationMin}} min',
    minutesOf: '{{name}}, minutes',
    notesPlaceholder: 'Ce qui a marché, ce qui reste à travailler',
    saved: 'Séance enregistrée',
  },
  longDuration: {
    title: 'Une séance de {{duration}} ?',
    message: 'C’est plus de 12 heures. Vérifiez la durée avant d’enregistrer.',
    confirm: 'Enregistrer quand même',
  },
  detail: {
    activities: 'Exercices',
    from: 'À partir de {{start}}',
    until: 'Jusqu’à {{end}}',
    share: 'Part de la séance',
  },
  empty: {
    title: 'Pas encore de séance',
    message: 'Notez la durée et les exercices, Rallybook additionne vos heures.',
    action: 'Noter votre première séance',
  },
  deletion: {
    title: 'Supprimer cette séance ?',
    message:
      'Elle ne comptera plus dans vos heures ni dans vos objectifs. Cette action est définitive.',
    done: 'Séance supprimée',
  },
};
