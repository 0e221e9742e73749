import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/theme';

import { Caption } from '../display/Caption';

export const SUB_MATCH_NUMBER_WIDTH = 22;

export function SubMatchNumber({ number }: { number: number }): ReactNode {
  return (
    <Caption maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.number}>
      {number}
    </Caption>
  );
}

const styles = StyleSheet.create({
  number: { width: SUB_MATCH_NUMBER_WIDTH },
});
