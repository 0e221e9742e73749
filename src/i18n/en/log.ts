export const log = {
  segments: { practice: 'Practice', matches: 'Matches' },
  search: 'Search',
  closeSearch: 'Close search',
  searchLabel: { practice: 'Activity, location or note', matches: 'Player, team or note' },
  noMatches: {
    title: 'No matches yet',
    message: 'Enter the game scores, and Rallybook works out the result.',
    action: 'Log your first match',
  },
};
