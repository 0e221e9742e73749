import { openTab, pressButton } from './interactions';

export async function openPlayers(): Promise<void> {
  await openTab('More');
  await pressButton('Players');
}

export async function openProfile(playerName: string): Promise<void> {
  await openPlayers();
  await pressButton(playerName);
}
