import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stepper } from '@/components/controls/Stepper';
import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { ValidationMessage } from '@/components/forms/ErrorMessage';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/layout/Card';
import { MAX_SUB_MATCH_COUNT } from '@/domain/limits';
import type { TeamInput } from '@/domain/matchEntry/matchInput';
import { SPACING } from '@/theme';

import type { MatchFormState } from '../useMatchForm';
import type { OwnMatchEditor } from '../useOwnMatchEditor';
import { PresetFields } from './PresetFields';
import { SubMatchList } from './SubMatchList';

interface TeamFieldsProps {
  form: MatchFormState;
  editor: OwnMatchEditor;
}

export function TeamFields({ form, editor }: TeamFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { team } = form.input;
  const errors = form.errors.team;

  function updateTeam(changes: Partial<TeamInput>): void {
    editor.closeKeypad();
    form.setInput((current) => ({ ...current, team: { ...current.team, ...changes } }));
  }

  return (
    <>
      <View style={styles.names}>
        <TextField
          label={t('matches.yourTeam')}
          autoCapitalize="words"
          value={team.myTeam}
          error={errors.myTeam}
          onChangeText={(myTeam) => updateTeam({ myTeam })}
          onFocus={editor.closeKeypad}
          style={styles.name}
        />
        <TextField
          label={t('matches.opposingTeam')}
          autoCapitalize="words"
          value={team.theirTeam}
          error={errors.theirTeam}
          onChangeText={(theirTeam) => updateTeam({ theirTeam })}
          onFocus={editor.closeKeypad}
          style={styles.name}
        />
      </View>
      <PresetFields
        team={team}
        error={errors.scheduledCount}
        onChange={updateTeam}
        onFocus={editor.closeKeypad}
      />
      <SubMatchList
        form={form}
        editor={editor}
        onChange={(subMatches) => updateTeam({ subMatches })}
      />
      <Card>
        <View>
          <Text variant="section" role="heading">
            {t('matchForm.team.unlistedTitle')}
          </Text>
          <Caption>{t('matchForm.team.unlistedHint')}</Caption>
        </View>
        <Stepper
          label={t('matchForm.team.unlistedWins')}
          value={team.unlistedWinCount}
          max={MAX_SUB_MATCH_COUNT}
          onChange={(unlistedWinCount) => updateTeam({ unlistedWinCount })}
          onFocus={editor.closeKeypad}
        />
        <Stepper
          label={t('matchForm.team.unlistedLosses')}
          value={team.unlistedLossCount}
          max={MAX_SUB_MATCH_COUNT}
          onChange={(unlistedLossCount) => updateTeam({ unlistedLossCount })}
          onFocus={editor.closeKeypad}
        />
        <ValidationMessage code={errors.resultCount} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 1 },
});
