import Joi from 'joi';

import type { Player, Unsaved } from '../records';
import { collapseSpaces } from '../text';
import { notesSchema, optionalNameSchema, requiredNameSchema } from '../validation';

export type RubberType = NonNullable<Player['fhRubberType']>;

export const KNOWN_STYLES = ['attacker', 'all-round', 'defender', 'pips-hitter'] as const;
export const KNOWN_HANDS = ['right', 'left'] as const;
export const KNOWN_GRIPS = ['shakehand', 'penhold'] as const;
export const RUBBER_TYPES = ['inverted', 'shortPips', 'longPips', 'antiSpin'] as const;
/** The prefixes of a player's forehand and backhand fields. */
export const RACKET_SIDES = ['fh', 'bh'] as const;

export type RacketSide = (typeof RACKET_SIDES)[number];
export type PlayerValues = Omit<Unsaved<Player>, 'id' | 'isMe'>;

export interface PlayerInput extends Required<Omit<PlayerValues, `${RacketSide}RubberType`>> {
  fhRubberType: RubberType | 'unknown';
  bhRubberType: RubberType | 'unknown';
}

const rubberTypeSchema = Joi.string().empty('unknown');

export const playerSchema = Joi.object<PlayerValues>({
  name: requiredNameSchema.custom(collapseSpaces),
  club: optionalNameSchema,
  style: Joi.string(),
  hand: Joi.string(),
  grip: Joi.string(),
  fhRubber: optionalNameSchema,
  fhRubberType: rubberTypeSchema,
  bhRubber: optionalNameSchema,
  bhRubberType: rubberTypeSchema,
  notes: notesSchema,
});

export function toPlayerInput(player: Unsaved<Player>): PlayerInput {
  return {
    name: player.name,
    club: player.club ?? '',
    style: player.style,
    hand: player.hand,
    grip: player.grip,
    fhRubber: player.fhRubber ?? '',
    fhRubberType: player.fhRubberType ?? 'unknown',
    bhRubber: player.bhRubber ?? '',
    bhRubberType: player.bhRubberType ?? 'unknown',
    notes: player.notes ?? '',
  };
}

/** The schema drops the key of a cleared field, so each optional field is assigned by name. */
export function buildPlayerRecord(base: Unsaved<Player>, values: PlayerValues): Unsaved<Player> {
  const { club, fhRubber, fhRubberType, bhRubber, bhRubberType, notes } = values;
  return { ...base, ...values, club, fhRubber, fhRubberType, bhRubber, bhRubberType, notes };
}
