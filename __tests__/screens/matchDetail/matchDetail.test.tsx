import { screen, within } from '@testing-library/react-native';

import { openTab, pressButton, silenceNextErrorLog } from '../../support/interactions';
import {
  buildMatch,
  buildOwnSubMatch,
  buildPlayer,
  buildTeamMatch,
  type RecordsByType,
} from '../../support/records';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const NAMES = ['Yui Sato', 'Tom Baker', 'Lena Koch'];
const DOUBLES = {
  format: 'doubles' as const,
  partnerId: 'Yui Sato',
  opponentIds: ['Tom Baker', 'Lena Koch'],
};

async function openOnlyMatch(records: RecordsByType): Promise<RenderedApp> {
  const app = await renderApp({
    Player: NAMES.map((name) => buildPlayer({ id: name, name })),
    ...records,
  });
  await openTab('Log');
  await pressButton('with Yui Sato');
  return app;
}

test.each([
  ['a doubles', { Match: [buildMatch(DOUBLES)] }],
  [
    'a doubles inside a team match',
    { TeamMatch: [buildTeamMatch({ rubbers: [buildOwnSubMatch(DOUBLES)] })] },
  ],
])('%s links the partner and both opponents', async (_description, records) => {
  await openOnlyMatch(records);

  expect(NAMES.filter((name) => screen.queryByRole('link', { name }))).toEqual(NAMES);
});

test('deleting the match returns to the Log without it', async () => {
  await openOnlyMatch({ Match: [buildMatch(DOUBLES)] });

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
});

describe('sharing', () => {
  test('the image names every player and leaves out the notes', async () => {
    await openOnlyMatch({
      Match: [buildMatch({ ...DOUBLES, notes: 'Tom cannot read sidespin.' })],
    });

    await pressButton('Share');

    const sheet = within(screen.getByLabelText('Share as an image'));
    expect(
      [...NAMES, 'Tom cannot read sidespin.'].filter((text) => sheet.queryByText(text)),
    ).toEqual(NAMES);
  });

  test('opens the share sheet with a dated PNG', async () => {
    const { services } = await openOnlyMatch({ Match: [buildMatch(DOUBLES)] });

    await pressButton('Share');
    await pressButton('Share image');

    expect(services.files.shareViewImage).toHaveBeenCalledWith(
      'rallybook-2027-01-21.png',
      expect.anything(),
    );
  });

  test('a failed capture shows a message', async () => {
    const { services } = await openOnlyMatch({ Match: [buildMatch(DOUBLES)] });
    services.files.shareViewImage.mockRejectedValue(new Error('capture failed'));
    silenceNextErrorLog();

    await pressButton('Share');
    await pressButton('Share image');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not create the image/);
  });
});
