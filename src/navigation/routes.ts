import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '@/domain/dates';

export type TabParamList = {
  Home: undefined;
  Calendar: undefined;
  Log: undefined;
  Stats: undefined;
  More: undefined;
};

/** A form with a record id edits that record. Its other parameters prefill a new one. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MatchDetail: { matchId: string };
  MatchForm:
    | {
        matchId?: string;
        date?: LocalDate;
        tournamentId?: string;
        opponentId?: string;
        resumesDraft?: boolean;
      }
    | undefined;
  PracticeDetail: { practiceId: string };
  PracticeForm: { practiceId?: string; date?: LocalDate; plannedEventId?: string } | undefined;
  Categories: undefined;
  Upcoming: undefined;
  PlannedEventDetail: { eventId: string };
  PlannedEventForm: { eventId?: string; date?: LocalDate; tournamentId?: string } | undefined;
  Tournaments: undefined;
  TournamentDetail: { tournamentId: string };
  TournamentForm: { tournamentId?: string } | undefined;
  Players: undefined;
  PlayerDetail: { playerId: string };
  PlayerForm: { playerId?: string } | undefined;
  Goals: undefined;
  GoalDetail: { goalId: string };
  GoalForm: { goalId?: string } | undefined;
  ReminderSettings: undefined;
  Backup: undefined;
  About: undefined;
  Licenses: undefined;
  Sync: undefined;
  SignIn: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
