import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

/** Secondary text. Renders nothing when it is empty. */
export function Caption(textProps: TextProps): ReactNode {
  return textProps.children === undefined || textProps.children === '' ? null : (
    <Text variant="caption" color="onSurfaceVariant" {...textProps} />
  );
}
