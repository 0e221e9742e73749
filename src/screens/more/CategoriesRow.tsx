import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { BUILT_IN_CATEGORY_KEYS } from '@/domain/practice/builtInCategories';
import { joinDetails } from '@/i18n/textFormatters';
import { useJournal } from '@/stores/hooks';

export function CategoriesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useJournal('categories');
  const customCount = [...categories.values()].filter(({ archived }) => !archived).length;
  return (
    <ListRow
      title={t('categories.title')}
      subtitle={joinDetails(
        t('categories.builtInCount', { builtInCount: BUILT_IN_CATEGORY_KEYS.length }),
        customCount > 0 && t('categories.customCount', { count: customCount }),
      )}
      leading={<IconTile icon={ListChecks} />}
      onPress={() => navigation.navigate('Categories')}
    />
  );
}
