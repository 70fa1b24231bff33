import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/glyphs';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TabRoutes } from '@/screens/routes';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'notebook-outline',
  History: 'calendar-month-outline',
  Insights: 'lightbulb-outline',
  Settings: 'cog-outline',
};

/** Our own bar, because the stock one has a fixed height that clips large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={t(`tabs.${name}`)}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                <Icon name={ICONS[name]} tone={tone} />
              </View>
              <Text variant="label" tone={tone}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.page },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
  },
  tab: { flexGrow: 1, minWidth: '25%', alignItems: 'center', paddingVertical: SPACE.sm - 2 },
  pill: { paddingHorizontal: SPACE.lg, paddingVertical: 2, borderRadius: RADIUS.card },
  selected: { backgroundColor: colors.accentWash },
}));
