import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchPrefill } from '@/domain/matchEntry/initialInput';

import { Button } from './Button';

interface AddButtonProps {
  /** For a button that shares its row, in languages whose full label would not fit. */
  hasShortLabel?: boolean;
}

interface AddMatchButtonProps extends AddButtonProps {
  prefill?: Partial<MatchPrefill>;
}

export function AddMatchButton({ hasShortLabel, prefill }: AddMatchButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.addMatch')}
      shortLabel={hasShortLabel ? t('common.addMatchShort') : undefined}
      icon={Plus}
      onPress={() => navigation.navigate('MatchForm', prefill)}
    />
  );
}

export function AddPracticeButton({ hasShortLabel }: AddButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.addPractice')}
      shortLabel={hasShortLabel ? t('common.addPracticeShort') : undefined}
      icon={Plus}
      variant="outlined"
      onPress={() => navigation.navigate('PracticeForm')}
    />
  );
}
