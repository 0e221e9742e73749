import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddMatchButton, AddPracticeButton } from '@/components/controls/AddButtons';
import { TextButton } from '@/components/controls/TextButton';
import { Caption } from '@/components/display/Caption';
import { StickyNote } from '@/components/display/StickyNote';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/layout/EmptyState';
import { useSetting } from '@/stores/hooks';
import { SPACING } from '@/theme';

export function WelcomeCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card hasTape>
      <EmptyState
        illustration="notebook"
        title={t('home.welcome.heading')}
        message={t('home.welcome.message')}
      >
        <AddMatchButton />
        <AddPracticeButton />
      </EmptyState>
    </Card>
  );
}

/** The privacy note, and the two ways to bring back an earlier journal. Hidden once signed in. */
export function ReturningUserOptions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSetting('userSubject') !== undefined;
  if (isSignedIn) {
    return null;
  }
  return (
    <>
      <StickyNote style={styles.note}>
        <Text variant="script" align="center">
          {t('home.welcome.privacy')}
        </Text>
      </StickyNote>
      <View>
        <Caption align="center">{t('home.welcome.returning')}</Caption>
        <View style={styles.links}>
          <TextButton
            label={t('home.welcome.restore')}
            onPress={() => navigation.navigate('Backup')}
          />
          <TextButton
            label={t('home.welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: SPACING.md, marginVertical: SPACING.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
