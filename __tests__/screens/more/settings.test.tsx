import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { OWN_PLAYER_ID } from '@/domain/players/players';

import { openTab, pressButton, selectOption } from '../../support/interactions';
import { buildPlayer } from '../../support/records';
import { renderApp } from '../../support/renderApp';

/** The StatusBar that mounted last decides. */
function getStatusBarStyle(): string {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1)!.props.barStyle;
}

test('the header shows the name, style and club of the own profile', async () => {
  const profile = buildPlayer({
    id: OWN_PLAYER_ID,
    isMe: true,
    name: 'Alex',
    style: 'attacker',
    club: 'Northside TTC',
  });
  await renderApp({ Player: [profile] });

  await openTab('More');

  expect(screen.getByRole('button', { name: 'Edit my profile' })).toHaveTextContent(
    /^AlexAttacker · Northside TTC/,
  );
});

test('the status bar is light only while the header is in view', async () => {
  await renderApp();

  await openTab('More');
  expect(getStatusBarStyle()).toBe('light-content');

  await pressButton('About Rallybook');
  expect(getStatusBarStyle()).toBe('dark-content');
});

test('the language follows the first supported language of the phone', async () => {
  await renderApp({}, { locale: { languageCodes: ['it', 'fr'] } });

  await openTab('Plus');

  expect(screen.getByText('Système (Français)')).toBeOnTheScreen();
});

test('a chosen language outlives a restart', async () => {
  const app = await renderApp();
  await openTab('More');
  await pressButton('Language');
  await selectOption('Deutsch');

  await app.restartApp();

  expect(screen.getByText('Willkommen bei Rallybook')).toBeOnTheScreen();
});

test('the dark theme applies at once, also to system controls', async () => {
  const { services } = await renderApp();
  await openTab('More');

  await pressButton('Theme');
  await selectOption('Dark');

  expect(screen.getByText('Theme')).toHaveStyle({ color: '#F1EDE4' });
  expect(services.setSystemColorScheme).toHaveBeenLastCalledWith('dark');
});
