import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchKind } from '@/domain/records';

import { Tag } from '../display/Tag';

export function KindTag({ kind }: { kind: MatchKind }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag label={t(`matches.kind.${kind}`)} tone={kind === 'official' ? 'primary' : undefined} />
  );
}
