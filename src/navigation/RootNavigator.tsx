import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';

import { AboutScreen } from '@/screens/about/AboutScreen';
import { LicensesScreen } from '@/screens/about/LicensesScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { CategoriesScreen } from '@/screens/categories/CategoriesScreen';
import { GoalDetailScreen } from '@/screens/goals/GoalDetailScreen';
import { GoalFormScreen } from '@/screens/goals/GoalFormScreen';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';
import { MatchDetailScreen } from '@/screens/matchDetail/MatchDetailScreen';
import { MatchFormScreen } from '@/screens/matchForm/MatchFormScreen';
import { PlannedEventDetailScreen } from '@/screens/plannedEvents/PlannedEventDetailScreen';
import { PlannedEventFormScreen } from '@/screens/plannedEvents/PlannedEventFormScreen';
import { ReminderSettingsScreen } from '@/screens/plannedEvents/ReminderSettingsScreen';
import { UpcomingScreen } from '@/screens/plannedEvents/UpcomingScreen';
import { PlayerDetailScreen } from '@/screens/players/PlayerDetailScreen';
import { PlayerFormScreen } from '@/screens/players/PlayerFormScreen';
import { PlayersScreen } from '@/screens/players/PlayersScreen';
import { PracticeDetailScreen } from '@/screens/practice/PracticeDetailScreen';
import { PracticeFormScreen } from '@/screens/practice/PracticeFormScreen';
import { SignInScreen } from '@/screens/sync/SignInScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';
import { TournamentDetailScreen } from '@/screens/tournaments/TournamentDetailScreen';
import { TournamentFormScreen } from '@/screens/tournaments/TournamentFormScreen';
import { TournamentsScreen } from '@/screens/tournaments/TournamentsScreen';
import type { MatchDraft } from '@/stores/draftStore';
import { useStores } from '@/stores/stores';
import { toNavigationTheme, useTheme } from '@/theme';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createDraftState({ matchId }: MatchDraft): InitialState {
  const params: RootStackParamList['MatchForm'] = { matchId, resumesDraft: true };
  return { routes: [{ name: 'Tabs' }, { name: 'MatchForm', params }] };
}

/** With `resumesDraft`, a match form that was open when the process ended opens again. */
export function RootNavigator({ resumesDraft }: { resumesDraft: boolean }): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const { drafts } = useStores();
  const [initialState] = useState(() => {
    const { matchDraft } = drafts.getState();
    return resumesDraft && matchDraft ? createDraftState(matchDraft) : undefined;
  });

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={{ animation: 'slide_from_right' }}>
          <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
          <Stack.Screen name="PracticeDetail" component={PracticeDetailScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="Upcoming" component={UpcomingScreen} />
          <Stack.Screen name="PlannedEventDetail" component={PlannedEventDetailScreen} />
          <Stack.Screen name="Tournaments" component={TournamentsScreen} />
          <Stack.Screen name="TournamentDetail" component={TournamentDetailScreen} />
          <Stack.Screen name="Players" component={PlayersScreen} />
          <Stack.Screen name="PlayerDetail" component={PlayerDetailScreen} />
          <Stack.Screen name="Goals" component={GoalsScreen} />
          <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
          <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
        </Stack.Group>
        {/* Not a native modal presentation, which on iOS would cover sheets and dialogs. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="MatchForm" component={MatchFormScreen} />
          <Stack.Screen name="PracticeForm" component={PracticeFormScreen} />
          <Stack.Screen name="PlannedEventForm" component={PlannedEventFormScreen} />
          <Stack.Screen name="TournamentForm" component={TournamentFormScreen} />
          <Stack.Screen name="PlayerForm" component={PlayerFormScreen} />
          <Stack.Screen name="GoalForm" component={GoalFormScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
