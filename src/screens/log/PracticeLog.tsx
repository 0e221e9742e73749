import type { ReactNode } from 'react';

import type { LogSegmentProps } from './logSegmentProps';

export function PracticeLog(_props: LogSegmentProps): ReactNode {
  return null;
}
