import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme';

import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { icon: IconName; title: string; hint?: string; children?: ReactNode };

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} tone="muted" size={SIZE.picture} />
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text tone="muted" style={styles.text}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.sm,
  },
  text: { textAlign: 'center', maxWidth: '100%' },
});
