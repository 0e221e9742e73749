import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, pressButton, selectOption } from './interactions';

export async function focusGame(gameNumber: number): Promise<void> {
  fireEvent(screen.getByLabelText(`Game ${gameNumber}, your points`), 'focus');
  await flushUpdates();
}

export async function pressScoreKeys(...scores: number[]): Promise<void> {
  for (const score of scores) {
    await pressButton(String(score));
  }
}

/** Opens the keypad on the first game and presses a key for each score. */
export async function enterWithKeypad(...scores: number[]): Promise<void> {
  await focusGame(1);
  await pressScoreKeys(...scores);
}

export async function pickDoublesPlayer(fieldLabel: string, playerName: string): Promise<void> {
  await pressButton(fieldLabel);
  await selectOption(playerName);
}
