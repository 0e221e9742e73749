import type { PropsWithChildren, ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/controls/Chip';
import type { MatchResult } from '@/domain/records';

const RESULTS = ['win', 'loss'] as const;
type DecidedResult = (typeof RESULTS)[number];

interface ResultChipsProps extends PropsWithChildren {
  label: string;
  optionLabels: Record<DecidedResult, string>;
  value: MatchResult | undefined;
  onChange: (result: DecidedResult) => void;
}

/** Won or lost in one tap. `children` are further chips in the same row. */
export function ResultChips({
  label,
  optionLabels,
  value,
  onChange,
  children,
}: ResultChipsProps): ReactNode {
  return (
    <ChipRow radioGroupLabel={label}>
      {RESULTS.map((result) => (
        <Chip
          key={result}
          role="radio"
          variant={result === 'win' ? 'success' : 'error'}
          label={optionLabels[result]}
          isSelected={result === value}
          onPress={() => onChange(result)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
