import { openTab, pressButton } from './interactions';

export async function openTournamentList(): Promise<void> {
  await openTab('More');
  await pressButton('Tournaments');
}

export async function openTournament(name: string): Promise<void> {
  await openTournamentList();
  await pressButton(name);
}
