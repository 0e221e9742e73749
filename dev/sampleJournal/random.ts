import { v4 as createUuid } from 'uuid';

export interface Random {
  /** Both ends are inclusive. */
  pickInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Distinct items. Those at the start of `items` are the most likely. */
  pickItems: <Item>(items: readonly Item[], count: number) => Item[];
  pickBoolean: (probability: number) => boolean;
  createId: () => string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same positive `seed` always gives the same values. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER * MULTIPLIER) % MODULUS;

  function pickFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function pickInteger(min: number, max: number): number {
    return min + Math.floor(pickFraction() * (max - min + 1));
  }

  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)]!,
    pickItems: (items, count) => {
      const indexes = new Set<number>();
      while (indexes.size < Math.min(count, items.length)) {
        indexes.add(Math.floor(pickFraction() ** 1.5 * items.length));
      }
      return [...indexes].map((index) => items[index]!);
    },
    pickBoolean: (probability) => pickFraction() < probability,
    createId: () =>
      createUuid({ random: Uint8Array.from({ length: 16 }, () => pickInteger(0, 255)) }),
  };
}
