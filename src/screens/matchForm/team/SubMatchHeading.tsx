import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Tag } from '@/components/display/Tag';
import { Text } from '@/components/display/Text';
import { SubMatchNumber } from '@/components/matches/SubMatchNumber';
import { MenuSheet, type MenuAction } from '@/components/overlays/MenuSheet';
import type { SubMatchInput } from '@/domain/matchEntry/matchInput';
import { joinDetails } from '@/i18n/textFormatters';

export interface SubMatchRowProps {
  row: SubMatchInput;
  index: number;
  actions: readonly (MenuAction | false)[];
}

/** A row's number and format. Pressing it opens the row's menu. */
export function SubMatchHeading({ row, index, actions }: SubMatchRowProps): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const number = index + 1;
  const formatLabel = row.played
    ? t(`matches.ownSubMatch.${row.format}`)
    : t(`matches.format.${row.format}`);
  return (
    <>
      <Touchable
        aria-label={joinDetails(t('matchForm.team.subMatchOptions', { number }), formatLabel)}
        onPress={() => setIsMenuOpen(true)}
        style={styles.heading}
      >
        <SubMatchNumber number={number} />
        {row.played ? <Tag label={formatLabel} tone="primary" /> : <Text>{formatLabel}</Text>}
        <Icon source={ChevronDown} color="onSurfaceVariant" size={16} />
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title={t('matchForm.team.subMatch', { number })}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    marginRight: 'auto',
  },
});
