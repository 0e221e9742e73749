import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/controls/TextButton';
import { FormScrollContext } from '@/components/forms/FormScrollContext';
import { SPACING } from '@/theme';

import { PlayerFields } from '../players/PlayerFields';
import { ResultLine } from '../ResultLine';
import { ScoreFields } from '../scores/ScoreFields';
import { useLiveResults } from '../useLiveResults';
import type { OwnMatchEditor } from '../useOwnMatchEditor';
import { SubMatchHeading, type SubMatchRowProps } from './SubMatchHeading';

interface ExpandedSubMatchRowProps extends SubMatchRowProps {
  editor: OwnMatchEditor;
  onCollapse: () => void;
}

export function ExpandedSubMatchRow({
  editor,
  onCollapse,
  ...rowProps
}: ExpandedSubMatchRowProps): ReactNode {
  const { t } = useTranslation();
  const { describeOwnMatch } = useLiveResults();
  const rowRef = useRef<View>(null);
  const formScroll = use(FormScrollContext);
  const revealRow = useEffectEvent(() => formScroll?.revealView(rowRef));
  useEffect(() => revealRow(), []);

  return (
    <View ref={rowRef} collapsable={false} style={styles.row}>
      <SubMatchHeading {...rowProps} />
      <View style={styles.fields}>
        <PlayerFields editor={editor} />
        <ScoreFields editor={editor} />
      </View>
      {!editor.focus && (
        <ResultLine liveResult={describeOwnMatch(editor.ownMatch)}>
          <TextButton label={t('common.done')} icon={ChevronUp} onPress={onCollapse} />
        </ResultLine>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  fields: { gap: SPACING.md },
});
