import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

export function AddMatchButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.addMatch')}
      icon={Plus}
      onPress={() => navigation.navigate('MatchForm')}
    />
  );
}

export function AddPracticeButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.addPractice')}
      icon={Plus}
      variant="outlined"
      onPress={() => navigation.navigate('PracticeForm')}
    />
  );
}
