import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Text } from '../display/Text';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** `children` are the buttons that fill or leave the empty state. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Text variant="header" role="heading" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingTop: SPACING.md,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
