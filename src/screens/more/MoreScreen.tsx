import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCard } from '@/components/layout/Card';
import { contentStyles } from '@/components/layout/ScrollContent';
import { createThemedStyles, SPACING, useTheme } from '@/theme';

import { AboutRow } from './AboutRow';
import { BackupRow } from './BackupRow';
import { CategoriesRow } from './CategoriesRow';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { GoalsRow } from './GoalsRow';
import { LanguageRow } from './LanguageRow';
import { PlayersRow } from './PlayersRow';
import { ProfileHeader, useHeaderColors } from './ProfileHeader';
import { RemindersRow } from './RemindersRow';
import { SyncRow } from './SyncRow';
import { ThemeRow } from './ThemeRow';
import { TournamentsRow } from './TournamentsRow';

export function MoreScreen(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background } = useHeaderColors();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {/* Outside the ScrollView, so that no card scrolls under the light status bar. */}
      <View style={{ height: top, backgroundColor: colors[background] }} />
      <ScrollView>
        <ProfileHeader />
        <View style={[contentStyles.content, styles.groups]}>
          <ListCard>
            <PlayersRow />
            <TournamentsRow />
            <GoalsRow />
            <CategoriesRow />
          </ListCard>
          <ListCard>
            <SyncRow />
            <BackupRow />
          </ListCard>
          <ListCard>
            <LanguageRow />
            <ThemeRow />
            <RemindersRow />
            <AboutRow />
          </ListCard>
          <ListCard>
            <DeleteAllDataRow />
          </ListCard>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  groups: { paddingTop: SPACING.lg },
}));
