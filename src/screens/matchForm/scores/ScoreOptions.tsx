import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Rows3 from 'lucide-react-native/icons/rows-3';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/controls/TextButton';
import { MenuSheet, type MenuAction } from '@/components/overlays/MenuSheet';
import { switchToGameTotals, switchToGames } from '@/domain/matchEntry/scoreModes';
import { toScoreRows } from '@/domain/matchEntry/scoreRows';

import type { OwnMatchEditor } from '../useOwnMatchEditor';
import { ScoreTextSheet } from './ScoreTextSheet';

/** The other ways to enter a score: text, game count only, retirement and walkover. */
export function ScoreOptions({ editor }: { editor: OwnMatchEditor }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'scoreText'>();
  const { ownMatch, updateOwnMatch, closeKeypad } = editor;

  const actions: MenuAction[] = [
    {
      label: t('matchForm.games.enterText'),
      icon: ClipboardPaste,
      onPress: () => setOpenSheet('scoreText'),
    },
    ownMatch.scoreMode === 'games'
      ? {
          label: t('matchForm.games.enterTotals'),
          description: t('matchForm.games.enterTotalsHint'),
          icon: Hash,
          onPress: () => updateOwnMatch(switchToGameTotals(ownMatch)),
        }
      : {
          label: t('matchForm.games.enterPoints'),
          icon: Rows3,
          onPress: () => updateOwnMatch(switchToGames(ownMatch)),
        },
    ...(['retired', 'walkover'] as const).map((terminationReason): MenuAction => ({
      label: t(`matchForm.games.${terminationReason}`),
      description: t(`matchForm.games.${terminationReason}Hint`),
      icon: terminationReason === 'retired' ? Flag : UserX,
      tone: 'secondary',
      onPress: () => updateOwnMatch({ terminationReason }),
    })),
  ];

  return (
    <>
      <TextButton
        label={t('matchForm.games.menu')}
        icon={Ellipsis}
        onPress={() => {
          closeKeypad();
          setOpenSheet('menu');
        }}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={t('matchForm.games.menuTitle')}
          actions={actions}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'scoreText' && (
        <ScoreTextSheet
          onApply={(games) =>
            updateOwnMatch({ ...switchToGames(ownMatch), scoreRows: toScoreRows(games) })
          }
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
