import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, pressButton, selectOption } from './interactions';
import { buildPlayer } from './records';
import { renderApp, type RenderedApp } from './renderApp';

/** Opens a new match in a journal that has the players Jonas Weber, Lena Koch and Yui Sato. */
export async function startMatch(): Promise<RenderedApp> {
  const app = await renderApp({
    Player: ['Jonas Weber', 'Lena Koch', 'Yui Sato'].map((name) => buildPlayer({ name })),
  });
  await pressButton('Add match');
  return app;
}

export async function startSingles(): Promise<RenderedApp> {
  const app = await startMatch();
  await selectOption('Jonas Weber');
  return app;
}

export async function chooseScoreOption(name: string): Promise<void> {
  await pressButton('More options');
  await pressButton(name);
}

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
