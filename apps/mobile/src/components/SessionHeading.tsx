import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Session } from '@/domain/days';
import { SPACE } from '@/theme';

import { Icon } from './Icon';
import { SESSION_ICONS } from './sessionIcons';
import { Text } from './Text';

type Props = { session: Session; style?: StyleProp<ViewStyle> };

export function SessionHeading({ session, style }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.heading, style]}>
      <Icon name={SESSION_ICONS[session]} tone="accent" />
      <Text variant="heading" level={2}>
        {t(`sessions.${session}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
