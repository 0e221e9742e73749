import Clock from 'lucide-react-native/icons/clock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/controls/Chip';
import type { Option } from '@/components/controls/options';
import { Stepper } from '@/components/controls/Stepper';
import { ValidationMessage } from '@/components/forms/ErrorMessage';
import { SelectField } from '@/components/forms/SelectField';
import { MAX_SUB_MATCH_COUNT, MIN_SCHEDULED_SUB_MATCH_COUNT } from '@/domain/limits';
import type { TeamInput, TeamPreset } from '@/domain/matchEntry/matchInput';
import {
  applyPreset,
  detectPreset,
  TEAM_PRESET_NAMES,
  TEAM_PRESETS,
} from '@/domain/matchEntry/teamPresets';
import { isTeamMatch, type TeamMatch } from '@/domain/records';
import { getRequiredWinCount } from '@/domain/scoring/teamResult';
import type { ValidationCode } from '@/domain/validation';
import { useJournal } from '@/stores/hooks';
import { SPACING } from '@/theme';

interface PresetFieldsProps {
  team: TeamInput;
  error: ValidationCode | undefined;
  onChange: (changes: Partial<TeamInput>) => void;
  onFocus: () => void;
}

export function PresetFields({ team, error, onChange, onFocus }: PresetFieldsProps): ReactNode {
  const { t } = useTranslation();
  const matches = useJournal('matches');
  const lastTeamMatch = useMemo(() => matches.find(isTeamMatch), [matches]);

  function toOption(value: TeamPreset): Option<TeamPreset> {
    const total = TEAM_PRESETS[value].scheduledCount;
    const requiredCount = getRequiredWinCount({ rubbers: [], scheduledSubMatchCount: total });
    const description = t('matches.firstTo', { requiredCount });
    switch (value) {
      case 'asEntered':
        return {
          value,
          label: t('matchForm.team.presets.asEntered'),
          description: t('matchForm.team.asEnteredHint'),
        };
      case 'custom':
        return { value, label: t('matchForm.team.presets.custom') };
      case 'fourSinglesOneDoubles':
      case 'fiveSingles':
      case 'olympic':
        return { value, label: t(`matchForm.team.presets.${value}`), description };
      default:
        return { value, label: t('matchForm.team.presets.league', { total }), description };
    }
  }

  function renderLastPreset(teamMatch: TeamMatch): ReactNode {
    const preset = detectPreset(teamMatch);
    const { scheduledSubMatchCount } = teamMatch;
    return (
      preset !== 'asEntered' && (
        <ChipRow>
          <Chip
            icon={Clock}
            label={
              preset === 'custom'
                ? t('matchForm.team.total', { total: scheduledSubMatchCount })
                : toOption(preset).label
            }
            onPress={() => onChange({ ...applyPreset(team, preset), scheduledSubMatchCount })}
          />
        </ChipRow>
      )
    );
  }

  return (
    <View style={styles.fields}>
      <SelectField
        label={t('matchForm.team.system')}
        icon={ListOrdered}
        options={TEAM_PRESET_NAMES.map(toOption)}
        value={team.preset}
        onChange={(preset) => preset !== team.preset && onChange(applyPreset(team, preset))}
      />
      {team.preset === 'asEntered' && lastTeamMatch && renderLastPreset(lastTeamMatch)}
      {team.preset === 'custom' && (
        <Stepper
          label={t('matchForm.team.totalLabel')}
          value={team.scheduledSubMatchCount ?? 0}
          min={MIN_SCHEDULED_SUB_MATCH_COUNT}
          max={MAX_SUB_MATCH_COUNT}
          onChange={(scheduledSubMatchCount) => onChange({ scheduledSubMatchCount })}
          onFocus={onFocus}
        />
      )}
      <ValidationMessage code={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
});
