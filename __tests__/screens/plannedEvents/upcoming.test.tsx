import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { buildPlannedEvent, buildPractice, buildTournament } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const THREE_EVENTS = {
  Tournament: [
    buildTournament({ startDate: '2027-01-30', endDate: '2027-01-31', location: 'City arena' }),
  ],
  PlannedEvent: [
    buildPlannedEvent({ date: '2027-01-22', time: '19:00', location: 'Northside hall' }),
    buildPlannedEvent({ date: '2027-02-02', title: 'Multiball' }),
  ],
};

test('Home shows the next two events', async () => {
  await renderApp(THREE_EVENTS);

  expect(screen.getByText('Tomorrow, 19:00 · Northside hall')).toBeOnTheScreen();
  expect(screen.getByText('30–31 Jan · City arena')).toBeOnTheScreen();
  expect(screen.queryByText('Multiball')).toBeNull();
});

test('the upcoming list groups all events by week, then by month', async () => {
  await renderApp(THREE_EVENTS);

  await pressButton('Coming up: See all');

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Coming up',
    'This week',
    'Next week',
    'February',
  ]);
});

test('Home invites a player without plans to schedule an event', async () => {
  await renderApp({ Practice: [buildPractice()] });

  await pressButton(/^Nothing planned yet/);

  expect(screen.getByRole('heading', { name: 'New event' })).toBeOnTheScreen();
});

test('Home of an empty journal has no upcoming section', async () => {
  await renderApp();

  expect(screen.queryByText('Coming up')).toBeNull();
});
