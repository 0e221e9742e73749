import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { Illustration } from '@/components/illustrations/Illustration';
import { Card, ListCard } from '@/components/layout/Card';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { StackLayout } from '@/components/layout/StackLayout';
import { ListRow } from '@/components/lists/ListRow';
import type { StackScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme';

const PRIVACY_TOPICS = [
  { topic: 'storage', icon: Smartphone },
  { topic: 'tracking', icon: EyeOff },
  { topic: 'sync', icon: Cloud },
  { topic: 'sharing', icon: Share },
] as const;

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <StackLayout title={t('more.about.title')}>
      <ScrollContent>
        <Card hasTape>
          <Illustration name="rackets" />
          <View>
            <Text variant="title" align="center">
              Rallybook
            </Text>
            <Text variant="script" align="center">
              {t('more.about.tagline')}
            </Text>
          </View>
          <Caption align="center" selectable>
            {t('more.about.version', { version: appVersion })}
          </Caption>
        </Card>
        <Section title={t('more.privacy.title')}>
          <ListCard>
            {PRIVACY_TOPICS.map(({ topic, icon }) => (
              <View key={topic} accessible style={styles.topic}>
                <IconTile icon={icon} tone="success" />
                <View style={styles.topicTexts}>
                  <Text variant="bodyBold">{t(`more.privacy.${topic}.title`)}</Text>
                  <Text variant="label" color="onSurfaceVariant">
                    {t(`more.privacy.${topic}.text`)}
                  </Text>
                </View>
              </View>
            ))}
          </ListCard>
        </Section>
        <ListCard>
          <ListRow
            title={t('more.licenses.title')}
            subtitle={t('more.licenses.summary')}
            leading={<IconTile icon={ScrollText} />}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListCard>
      </ScrollContent>
    </StackLayout>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  topicTexts: { flex: 1 },
});
