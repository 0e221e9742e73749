import type { validation as source } from '../en/validation';
import type { Translation } from '../types';

export const validation: Translation<typeof source> = {
  required: 'Bitte ausfüllen.',
  nameTooLong: 'Höchstens {{MAX_NAME_LENGTH}} Zeichen sind möglich.',
  notesTooLong: 'Höchstens {{MAX_NOTES_LENGTH, number}} Zeichen sind möglich.',
  endDateBeforeStart: 'Das Enddatum liegt vor dem Startdatum.',
  opponentRequired: 'Wähle deinen Gegner.',
  twoOpponentsRequired: 'Wähle beide Gegner.',
  partnerRequired: 'Wähle deinen Doppelpartner.',
  duplicatePlayer: 'Jeder Spieler kann pro Spiel nur einmal vorkommen.',
  gameTotalsInvalid: 'Dieses Satzergebnis passt nicht zur Zahl der Gewinnsätze.',
  terminationResultRequired: 'Wähle, wer gewonnen hat.',
  tooManySubMatches: 'Ein Mannschaftskampf hat höchstens {{MAX_SUB_MATCH_COUNT}} Spiele.',
  scheduledCountInvalid:
    'Gib eine Zahl von {{MIN_SCHEDULED_SUB_MATCH_COUNT}} bis {{MAX_SUB_MATCH_COUNT}} ein.',
  moreResultsThanScheduled: 'Es gibt mehr Ergebnisse als Spiele in diesem Spielsystem.',
  endTimeBeforeStart:
    'Das Ende muss nach dem Beginn liegen. Ging es über Mitternacht, gib stattdessen die Dauer an.',
  durationRequired: 'Wähle eine Dauer oder Beginn und Ende.',
  durationInvalid: 'Gib die Dauer in ganzen Minuten an, etwa 75.',
  durationTooLong: 'Ein Training dauert höchstens 24 Stunden.',
  itemMinutesInvalid: 'Gib ganze Minuten an, etwa 20.',
  itemMinutesAboveDuration: 'Die Minuten der Übungen ergeben mehr als die Dauer.',
  duplicateCategoryName: 'Eine Übung mit diesem Namen gibt es schon.',
  weekdayRequired: 'Wähle mindestens einen Wochentag.',
  repeatTooLong: 'Eine Wiederholung läuft höchstens ein Jahr.',
  repeatHasNoOccurrence: 'Keiner der gewählten Wochentage liegt in diesem Zeitraum.',
  targetInvalid: 'Gib eine Zahl über 0 ein.',
  targetNotInteger: 'Gib eine ganze Zahl ein.',
  targetTooLarge: 'Der Zielwert darf höchstens {{MAX_GOAL_TARGET, number}} sein.',
  emailInvalid: 'Gib eine E-Mail-Adresse ein, etwa name@example.com.',
  codeInvalid: 'Gib die sechs Ziffern aus der E-Mail ein.',
};
