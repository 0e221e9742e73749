import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SPACING } from '@/theme';

import { FormScrollContext, type FormScroll, type ViewRef } from './FormScrollContext';
import { contentStyles } from '../layout/ScrollContent';

/** Keeps the field and its label visible above the error message. */
const SPACE_ABOVE_ERROR = 160;

interface VerticalBounds {
  top: number;
  bottom: number;
}

interface FormScrollViewProps extends PropsWithChildren {
  /** The height of the footer that moves up with the keyboard. */
  footerHeight: number;
  /** Each increase scrolls to the first error message. */
  rejectionCount: number;
}

export function FormScrollView({
  footerHeight,
  rejectionCount,
  children,
}: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [errorViews] = useState(() => new Set<ViewRef>());
  const [viewportHeight, setViewportHeight] = useState(0);

  const measureView = useCallback(
    (view: ViewRef) =>
      new Promise<VerticalBounds>((resolve) => {
        if (contentRef.current) {
          view.current?.measureLayout(contentRef.current, (_left, top, _width, height) =>
            resolve({ top, bottom: top + height }),
          );
        }
      }),
    [],
  );

  const formScroll = useMemo<FormScroll>(
    () => ({
      revealView: (view) => {
        void measureView(view).then(({ top, bottom }) => {
          const minOffset = bottom + SPACING.xl - viewportHeight;
          const maxOffset = top - SPACING.sm;
          const y = Math.min(maxOffset, Math.max(minOffset, scrollOffsetRef.current));
          scrollViewRef.current?.scrollTo({ y });
        });
      },
      registerError: (view) => {
        errorViews.add(view);
        return () => void errorViews.delete(view);
      },
    }),
    [errorViews, measureView, viewportHeight],
  );

  useEffect(() => {
    if (rejectionCount > 0 && errorViews.size > 0) {
      void Promise.all([...errorViews].map(measureView)).then((errorBounds) => {
        const firstErrorTop = Math.min(...errorBounds.map(({ top }) => top));
        scrollViewRef.current?.scrollTo({ y: Math.max(0, firstErrorTop - SPACE_ABOVE_ERROR) });
      });
    }
  }, [errorViews, measureView, rejectionCount]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + SPACING.xl}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={contentStyles.content}>
        <FormScrollContext value={formScroll}>{children}</FormScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
