import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { StackLayout } from '../layout/StackLayout';

interface KeyboardLayoutProps extends PropsWithChildren {
  title: string;
  footer: ReactNode;
  /** Each increase scrolls to the first error message. */
  rejectionCount?: number;
}

/** A screen with text fields. The footer and the focused field both stay above the keyboard. */
export function KeyboardLayout({
  title,
  footer,
  rejectionCount = 0,
  children,
}: KeyboardLayoutProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <StackLayout
      title={title}
      dismissal="close"
      footer={
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottom)}
        >
          {footer}
        </KeyboardStickyView>
      }
    >
      <FormScrollView footerHeight={footerHeight} rejectionCount={rejectionCount}>
        {children}
      </FormScrollView>
    </StackLayout>
  );
}
