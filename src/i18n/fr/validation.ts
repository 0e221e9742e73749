import type { validation as source } from '../en/validation';
import type { Translation } from '../types';

export const validation: Translation<typeof source> = {
  required: 'Remplissez ce champ.',
  nameTooLong: '{{MAX_NAME_LENGTH}} caractères au maximum.',
  notesTooLong: '{{MAX_NOTES_LENGTH, number}} caractères au maximum.',
  endDateBeforeStart: 'La date de fin précède la date de début.',
  opponentRequired: 'Choisissez votre adversaire.',
  twoOpponentsRequired: 'Choisissez vos deux adversaires.',
  partnerRequired: 'Choisissez votre partenaire.',
  duplicatePlayer: 'Un joueur ne peut figurer qu’une fois dans un match.',
  gameTotalsInvalid: 'Ce score est impossible avec ce nombre de manches gagnantes.',
  terminationResultRequired: 'Indiquez qui a gagné.',
  tooManySubMatches: 'Une rencontre compte au plus {{MAX_SUB_MATCH_COUNT}} parties.',
  scheduledCountInvalid:
    'Saisissez un nombre de {{MIN_SCHEDULED_SUB_MATCH_COUNT}} à {{MAX_SUB_MATCH_COUNT}}.',
  moreResultsThanScheduled: 'Il y a plus de résultats que de parties dans cette formule.',
  endTimeBeforeStart:
    'La fin doit être après le début. Si vous avez joué après minuit, indiquez plutôt la durée.',
  durationRequired: 'Choisissez une durée, ou une heure de début et de fin.',
  durationInvalid: 'Saisissez la durée en minutes entières, par exemple 75.',
  durationTooLong: 'Une séance dure au plus 24 heures.',
  itemMinutesInvalid: 'Saisissez des minutes entières, par exemple 20.',
  itemMinutesAboveDuration: 'Le total des minutes des exercices dépasse la durée.',
  duplicateCategoryName: 'Un exercice porte déjà ce nom.',
  weekdayRequired: 'Choisissez au moins un jour.',
  repeatTooLong: 'Une répétition dure un an au maximum.',
  repeatHasNoOccurrence: 'Aucun des jours choisis ne tombe entre ces dates.',
  targetInvalid: 'Saisissez un nombre supérieur à 0.',
  targetNotInteger: 'Saisissez un nombre entier.',
  targetTooLarge: 'L’objectif ne peut pas dépasser {{MAX_GOAL_TARGET, number}}.',
  emailInvalid: 'Saisissez une adresse e-mail, par exemple nom@example.com.',
  codeInvalid: 'Saisissez les six chiffres reçus par e-mail.',
};
