import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/display/Text';
import { ValidationMessage } from '@/components/forms/ErrorMessage';
import type { Termination } from '@/domain/records';
import { joinDetails } from '@/i18n/textFormatters';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { ResultChips } from '../ResultChips';
import type { OwnMatchEditor } from '../useOwnMatchEditor';

interface TerminationFieldsProps {
  editor: OwnMatchEditor;
  reason: Termination['reason'];
}

export function TerminationFields({ editor, reason }: TerminationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ownMatch, errors, reportsMissingInput, updateOwnMatch } = editor;
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text variant="bodyBold" style={styles.title}>
          {joinDetails(t(`matchForm.games.${reason}`), t('matchForm.games.winner'))}
        </Text>
        <IconButton
          icon={X}
          size={18}
          accessibilityLabel={t('matchForm.games.playedNormally')}
          onPress={() =>
            updateOwnMatch({ terminationReason: undefined, terminationResult: undefined })
          }
        />
      </View>
      <ResultChips
        label={t('matchForm.games.winner')}
        optionLabels={t('matchForm.games.winnerOption', { returnObjects: true })}
        value={ownMatch.terminationResult}
        onChange={(terminationResult) => updateOwnMatch({ terminationResult })}
      />
      {reportsMissingInput && <ValidationMessage code={errors.termination} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingLeft: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
}));
