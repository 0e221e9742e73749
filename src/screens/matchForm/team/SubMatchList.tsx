import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/controls/Chip';
import { Caption } from '@/components/display/Caption';
import { ListCard } from '@/components/layout/Card';
import type { MenuAction } from '@/components/overlays/MenuSheet';
import { useOverlays } from '@/components/overlays/OverlayContext';
import {
  createSubMatchInput,
  isOwnMatchBlank,
  type SubMatchInput,
} from '@/domain/matchEntry/matchInput';
import {
  getUnusedKey,
  markAsPlayed,
  moveSubMatch,
  updateSubMatch,
} from '@/domain/matchEntry/subMatches';
import type { OwnFormat } from '@/domain/records';
import { SPACING } from '@/theme';

import type { MatchFormState } from '../useMatchForm';
import type { OwnMatchEditor } from '../useOwnMatchEditor';
import { CollapsedSubMatchRow } from './CollapsedSubMatchRow';
import { ExpandedSubMatchRow } from './ExpandedSubMatchRow';
import { TeammateRow } from './TeammateRow';

interface SubMatchListProps {
  form: MatchFormState;
  editor: OwnMatchEditor;
  onChange: (subMatches: SubMatchInput[]) => void;
}

export function SubMatchList({ form, editor, onChange }: SubMatchListProps): ReactNode {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  const { subMatches } = form.input.team;
  const unusedKey = getUnusedKey(subMatches);

  function expandRow(key: number | undefined): void {
    editor.closeKeypad();
    form.setExpandedKey(key);
  }

  function enterOwnMatch(rows: SubMatchInput[], key: number): void {
    onChange(markAsPlayed(rows, key));
    expandRow(key);
  }

  function appendRow(format: OwnFormat): SubMatchInput[] {
    return [...subMatches, createSubMatchInput(unusedKey, format)];
  }

  async function removeRow({ key, played, ownMatch }: SubMatchInput, index: number): Promise<void> {
    const isConfirmed =
      !played ||
      isOwnMatchBlank(ownMatch) ||
      (await showDialog({
        title: t('matchForm.team.removalTitle', { number: index + 1 }),
        message: t('matchForm.team.removalMessage'),
        actions: [{ value: true, label: t('matchForm.team.remove'), variant: 'destructive' }],
      }));
    if (isConfirmed) {
      onChange(subMatches.filter((row) => row.key !== key));
    }
  }

  function listActions(row: SubMatchInput, index: number): (MenuAction | false)[] {
    const format = row.format === 'singles' ? 'doubles' : 'singles';
    return [
      {
        label: t(`matchForm.team.changeTo.${format}`),
        icon: Repeat,
        onPress: () => onChange(updateSubMatch(subMatches, row.key, { format })),
      },
      row.played && {
        label: t('matchForm.team.teammatePlayed'),
        icon: Users,
        onPress: () => onChange(updateSubMatch(subMatches, row.key, { played: false })),
      },
      index > 0 && {
        label: t('matchForm.team.moveUp'),
        icon: ArrowUp,
        onPress: () => onChange(moveSubMatch(subMatches, index, index - 1)),
      },
      index < subMatches.length - 1 && {
        label: t('matchForm.team.moveDown'),
        icon: ArrowDown,
        onPress: () => onChange(moveSubMatch(subMatches, index, index + 1)),
      },
      {
        label: t('matchForm.team.remove'),
        icon: Trash,
        tone: 'error',
        onPress: () => removeRow(row, index),
      },
    ];
  }

  function renderRow(row: SubMatchInput, index: number): ReactNode {
    const rowProps = { row, index, actions: listActions(row, index) };
    if (!row.played) {
      return (
        <TeammateRow
          key={row.key}
          {...rowProps}
          onResultChange={(teammateResult) =>
            onChange(updateSubMatch(subMatches, row.key, { teammateResult }))
          }
          onPlayed={() => enterOwnMatch(subMatches, row.key)}
        />
      );
    }
    return row.key === form.expandedKey ? (
      <ExpandedSubMatchRow
        key={row.key}
        {...rowProps}
        editor={editor}
        onCollapse={() => expandRow(undefined)}
      />
    ) : (
      <CollapsedSubMatchRow key={row.key} {...rowProps} onExpand={() => expandRow(row.key)} />
    );
  }

  return (
    <ListCard>
      {subMatches.map(renderRow)}
      <View style={styles.additions}>
        {subMatches.length === 0 && (
          <Caption style={styles.hint}>{t('matchForm.team.emptyHint')}</Caption>
        )}
        <ChipRow>
          {(['singles', 'doubles'] as const).map((format) => (
            <Chip
              key={format}
              variant="tonal"
              icon={Plus}
              label={t(`matchForm.team.addOwn.${format}`)}
              onPress={() => enterOwnMatch(appendRow(format), unusedKey)}
            />
          ))}
          <Chip
            icon={Plus}
            label={t('matchForm.team.addTeammate')}
            onPress={() => onChange(appendRow('singles'))}
          />
        </ChipRow>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  additions: { paddingVertical: SPACING.sm },
  hint: { marginVertical: SPACING.xs },
});
