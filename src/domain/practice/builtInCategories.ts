/** The keys are stored in practices, so they never change. */
export const CATEGORY_KEYS_BY_GROUP = {
  basics: ['forehandDrive', 'backhandDrive', 'push', 'forehandBackhandSwitch'],
  attack: ['forehandLoop', 'backhandLoop', 'openingLoop', 'counterLoop', 'smash'],
  serveReceive: ['serve', 'receive', 'thirdBallAttack', 'shortPush', 'flick', 'bananaFlick'],
  defence: ['block', 'chop', 'lob'],
  drills: ['footwork', 'pivot', 'randomDrill', 'patternDrill', 'multiball', 'robot'],
  matchFitness: [
    'freePlay',
    'matchPlay',
    'doublesPractice',
    'playAgainstPips',
    'shadowPlay',
    'fitness',
  ],
} as const;

export type CategoryGroup = keyof typeof CATEGORY_KEYS_BY_GROUP;
export type BuiltInCategoryKey = (typeof CATEGORY_KEYS_BY_GROUP)[CategoryGroup][number];

export const BUILT_IN_CATEGORY_KEYS: readonly BuiltInCategoryKey[] =
  Object.values(CATEGORY_KEYS_BY_GROUP).flat();

export function isBuiltInCategoryKey(key: string): key is BuiltInCategoryKey {
  return (BUILT_IN_CATEGORY_KEYS as readonly string[]).includes(key);
}
