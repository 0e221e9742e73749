import type { AppDriver } from './appDriver';

/** Opens the keypad on the first game and presses a key for each score. */
export async function enterWithKeypad(app: AppDriver, scores: readonly number[]): Promise<void> {
  await app.findByRole('textbox', app.t('matchForm.games.score.my', { number: 1 })).click();
  for (const score of scores) {
    await app.pressButton(String(score));
  }
}

/** Opens a picker with the button `label`, and adds a player or tournament called `name`. */
export async function addInPicker(app: AppDriver, label: string, name: string): Promise<void> {
  await app.pressButton(label);
  await app.enterText(app.t('common.searchOrAdd'), name);
  await app.pressButton(app.t('common.addNamed', { name }));
}

export function addOpponent(app: AppDriver, name: string): Promise<void> {
  return addInPicker(app, app.t('matchForm.players.addNew'), name);
}
