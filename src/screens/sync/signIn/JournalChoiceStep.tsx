import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SPACING } from '@/theme';

import { ChoiceCard } from './ChoiceCard';
import { StepLayout } from './StepLayout';
import { useLocalRecordCount } from './useLocalRecordCount';
import type { RequestState } from './useRequest';
import { TransferProgress } from '../TransferProgress';

const CHOICES = ['merge', 'keepCloud'] as const;

type Choice = (typeof CHOICES)[number];

interface JournalChoiceStepProps {
  request: RequestState;
  email: string;
  isOtherAccount: boolean;
  receivedCount: number | undefined;
  onMerge: () => void;
  onKeepCloud: () => void;
}

export function JournalChoiceStep({
  request,
  email,
  isOtherAccount,
  receivedCount,
  onMerge,
  onKeepCloud,
}: JournalChoiceStepProps): ReactNode {
  const { t } = useTranslation();
  const count = useLocalRecordCount();
  // Merging into another account could hand this journal to someone else, so it is no default.
  const [selectedChoice, setSelectedChoice] = useState<Choice | undefined>(
    isOtherAccount ? undefined : 'merge',
  );
  const conflict = isOtherAccount ? 'otherAccount' : 'firstSignIn';
  const heading = t(`sync.choice.${conflict}.heading`);

  return (
    <StepLayout
      icon={Smartphone}
      tone={isOtherAccount ? 'secondary' : 'primary'}
      heading={heading}
      message={t(`sync.choice.${conflict}.message`, { count, email })}
      failure={request.failure}
      actions={
        <>
          {receivedCount !== undefined && (
            <TransferProgress progress={{ phase: 'pull', receivedCount }} />
          )}
          <Button
            label={t('sync.choice.submit')}
            isBusy={request.isBusy}
            isDisabled={selectedChoice === undefined}
            onPress={selectedChoice === 'merge' ? onMerge : onKeepCloud}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={heading} style={styles.choices}>
        {CHOICES.map((choice) => (
          <ChoiceCard
            key={choice}
            title={t(`sync.choice.${choice}.title`)}
            description={t(`sync.choice.${choice}.description`)}
            isSelected={choice === selectedChoice}
            isDisabled={request.isBusy && choice !== selectedChoice}
            onPress={() => setSelectedChoice(choice)}
          />
        ))}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACING.sm },
});
