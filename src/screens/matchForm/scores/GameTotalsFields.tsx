import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionGrid } from '@/components/controls/OptionGrid';
import { Stepper } from '@/components/controls/Stepper';
import { ValidationMessage } from '@/components/forms/ErrorMessage';
import { getRequiredGameCount, listFinalGameTotals, SIDES } from '@/domain/scoring/games';
import { useFormatters } from '@/i18n/FormattersContext';

import type { OwnMatchEditor } from '../useOwnMatchEditor';

/** One tap enters a final game count. The steppers also reach an unfinished one. */
export function GameTotalsFields({ editor }: { editor: OwnMatchEditor }): ReactNode {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const { bestOf, gameTotals } = editor.ownMatch;
  const requiredCount = getRequiredGameCount(bestOf);
  const finalTotals = listFinalGameTotals(bestOf);
  return (
    <>
      <OptionGrid
        label={t('matchForm.games.enterTotals')}
        columnCount={requiredCount}
        options={finalTotals.map((totals) => ({
          value: totals,
          label: formatScore(totals.my, totals.their),
        }))}
        value={finalTotals.find(
          ({ my, their }) => my === gameTotals.my && their === gameTotals.their,
        )}
        onChange={(totals) => editor.updateOwnMatch({ gameTotals: totals })}
      />
      {SIDES.map((side) => (
        <Stepper
          key={side}
          label={t(`matchForm.games.totals.${side}`)}
          value={gameTotals[side]}
          max={requiredCount}
          onChange={(count) =>
            editor.updateOwnMatch({ gameTotals: { ...gameTotals, [side]: count } })
          }
        />
      ))}
      <ValidationMessage code={editor.errors.gameTotals} />
    </>
  );
}
