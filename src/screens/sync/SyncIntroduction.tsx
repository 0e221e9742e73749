import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { StickyNote } from '@/components/display/StickyNote';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { SPACING } from '@/theme';

export function SyncIntroduction(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <Card hasTape>
        <EmptyState
          illustration="cloud"
          title={t('sync.introduction.title')}
          message={t('sync.introduction.message')}
        >
          <Button
            label={t('sync.signIn.title')}
            icon={LogIn}
            onPress={() => navigation.navigate('SignIn')}
          />
        </EmptyState>
      </Card>
      <StickyNote style={styles.note}>
        <Text variant="script" align="center">
          {t('sync.introduction.note')}
        </Text>
      </StickyNote>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: SPACING.md, marginVertical: SPACING.xs },
});
