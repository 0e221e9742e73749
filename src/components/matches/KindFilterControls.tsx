import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_FILTERS, type KindFilter } from '@/domain/matches/matchFilter';

import { Chip, ChipRow } from '../controls/Chip';
import { SelectChip } from '../controls/SelectChip';

interface KindFilterProps {
  value: KindFilter;
  onChange: (kind: KindFilter) => void;
}

/** All, Official and Practice side by side. `children` are further filters in the same row. */
export function KindFilterChips({
  value,
  onChange,
  children,
}: PropsWithChildren<KindFilterProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow radioGroupLabel={t('matches.kindLabel')}>
      {KIND_FILTERS.map((kind) => (
        <Chip
          key={kind}
          role="radio"
          variant="tonal"
          label={t(`matches.kind.${kind}`)}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
      {children}
    </ChipRow>
  );
}

/** The same filter as one chip that opens a sheet, for a header. */
export function KindFilterSelect({ value, onChange }: KindFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = KIND_FILTERS.map((kind) => ({
    value: kind,
    label: kind === 'all' ? t('matches.allMatches') : t(`matches.kind.${kind}`),
  }));
  return (
    <SelectChip
      label={t('matches.kindLabel')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
