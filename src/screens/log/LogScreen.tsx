import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SearchField } from '@/components/forms/SearchField';
import { TabLayout } from '@/components/layout/TabLayout';
import type { TabScreenProps } from '@/navigation/routes';
import { useJournal } from '@/stores/hooks';
import { SPACING } from '@/theme';

import { MatchLog } from './MatchLog';
import { PracticeLog } from './PracticeLog';

const SEGMENTS = ['practice', 'matches'] as const;

export function LogScreen({ navigation }: TabScreenProps<'Log'>): ReactNode {
  const { t } = useTranslation();
  const matchCount = useJournal('matches').length;
  const practiceCount = useJournal('practices').length;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>(
    matchCount === 0 && practiceCount > 0 ? 'practice' : 'matches',
  );
  /** Undefined while the search field is closed. */
  const [query, setQuery] = useState<string>();
  const deferredQuery = useDeferredValue(query ?? '');
  const isSearching = query !== undefined;
  const showsMatches = segment === 'matches';
  const SegmentLog = showsMatches ? MatchLog : PracticeLog;

  return (
    <TabLayout
      title={t('common.tabs.Log')}
      actions={
        <>
          <IconButton
            icon={isSearching ? X : Search}
            size={22}
            accessibilityLabel={t(isSearching ? 'log.closeSearch' : 'log.search')}
            onPress={() => setQuery(isSearching ? undefined : '')}
          />
          <Chip
            variant="filled"
            icon={Plus}
            label={t(showsMatches ? 'common.addMatchShort' : 'common.addPracticeShort')}
            accessibilityLabel={t(showsMatches ? 'common.addMatch' : 'common.addPractice')}
            onPress={() => navigation.navigate(showsMatches ? 'MatchForm' : 'PracticeForm')}
          />
        </>
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={t('common.tabs.Log')}
          options={SEGMENTS.map((value) => ({ value, label: t(`log.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
        {isSearching && (
          <SearchField
            label={t(`log.searchLabel.${segment}`)}
            autoFocus
            value={query}
            onChangeText={setQuery}
          />
        )}
      </View>
      <SegmentLog query={deferredQuery} onClearQuery={() => setQuery(undefined)} />
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
