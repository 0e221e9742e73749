import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Practice } from '@/domain/records';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useIsNarrowScreen } from '@/theme';

import { useCategoryNames } from './useCategoryNames';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { ListRow } from '../lists/ListRow';

export function PracticeRow({ practice }: { practice: Practice }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatTime } = useFormatters();
  const getCategoryName = useCategoryNames();
  const isNarrow = useIsNarrowScreen();
  const categoryNames = practice.items.map(({ categoryKey }) => getCategoryName(categoryKey));
  return (
    <ListRow
      title={categoryNames.join(t('format.listSeparator')) || t('practice.title')}
      subtitle={joinDetails(
        practice.startTime && formatTime(practice.startTime),
        practice.location,
      )}
      leading={!isNarrow && <IconTile icon={Timer} />}
      trailing={<Text variant="section">{formatDuration(practice.durationMin)}</Text>}
      onPress={() => navigation.navigate('PracticeDetail', { practiceId: practice.id })}
    />
  );
}
