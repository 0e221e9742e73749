import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressElement, selectOption } from './interactions';
import type { RecordsByType } from './records';
import { renderApp, type RenderedApp } from './renderApp';

export async function startPractice(records: RecordsByType = {}): Promise<RenderedApp> {
  const app = await renderApp(records);
  await pressButton('Add practice');
  return app;
}

export async function openPracticeLog(records: RecordsByType): Promise<RenderedApp> {
  const app = await renderApp(records);
  await openTab('Log');
  await selectOption('Practice');
  return app;
}

export async function pickTime(fieldLabel: string, time: string): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}`));
  await selectOption(time.slice(0, 2));
  await selectOption(time.slice(2));
}

export function toggleCategory(name: string): Promise<void> {
  return pressElement(screen.getByRole('checkbox', { name }));
}
