import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { TextButton } from '@/components/controls/TextButton';
import { FormLayout } from '@/components/forms/FormLayout';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/layout/Card';
import type { MatchInput } from '@/domain/matchEntry/matchInput';
import { changeFormat } from '@/domain/matchEntry/subMatches';
import { MATCH_FORMATS } from '@/domain/matches/matchFilter';
import { SPACING } from '@/theme';

import { OccasionFields } from './OccasionFields';
import { PlayerFields } from './players/PlayerFields';
import { ResultLine } from './ResultLine';
import { ScoreFields } from './scores/ScoreFields';
import { ScoreKeypad } from './scores/ScoreKeypad';
import { TeamFields } from './team/TeamFields';
import { useLiveResults } from './useLiveResults';
import { useMatchForm, type MatchFormStart } from './useMatchForm';
import { useOwnMatchEditor } from './useOwnMatchEditor';

interface MatchFormProps {
  start: MatchFormStart;
  onAddNext: (savedInput: MatchInput) => void;
}

export function MatchForm({ start, onAddNext }: MatchFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useMatchForm(start);
  const editor = useOwnMatchEditor(form);
  const { describeOwnMatch, describeTeam } = useLiveResults();
  const { input, setInput, updateInput, errors, submission } = form;
  const liveResult =
    input.format === 'team' ? describeTeam(input.team) : describeOwnMatch(input.ownMatch);

  return (
    <FormLayout
      title={t(start.editedMatch ? 'matchForm.editTitle' : 'matchForm.newTitle')}
      submission={submission}
      inputPanel={editor.focus && <ScoreKeypad editor={editor} focus={editor.focus} />}
      footerSummary={
        <ResultLine liveResult={liveResult} showsDetail>
          {!start.editedMatch && liveResult.result && (
            <TextButton
              label={t('matchForm.saveAndAddNext')}
              onPress={() => submission.submitForm(() => onAddNext(input))}
            />
          )}
        </ResultLine>
      }
    >
      <SegmentedControl
        label={t('matches.formatLabel')}
        options={MATCH_FORMATS.map((format) => ({
          value: format,
          label: t(`matches.format.${format}`),
        }))}
        value={input.format}
        onChange={(format) => {
          editor.closeKeypad();
          setInput(changeFormat(input, format));
        }}
      />
      <OccasionFields form={form} isNewMatch={!start.editedMatch} />
      {input.format === 'team' ? (
        <TeamFields form={form} editor={editor} />
      ) : (
        <>
          <PlayerFields editor={editor} />
          <Card style={styles.scoreCard}>
            <ScoreFields editor={editor} />
          </Card>
        </>
      )}
      <TextField
        label={t('common.notes')}
        placeholder={t('matchForm.notesPlaceholder')}
        multiline
        value={input.notes}
        error={errors.notes}
        onChangeText={(notes) => updateInput({ notes })}
        onFocus={editor.closeKeypad}
      />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  scoreCard: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
