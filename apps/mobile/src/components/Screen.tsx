import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE, themedStyles } from '@/theme';

import { IconButton } from './IconButton';
import { TypingScrollView } from './keyboard/TypingScrollView';
import { Text } from './Text';

/** The page's ground, clear of the status bar and the notch. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={[useStyles().frame, insets]}>
      {children}
    </View>
  );
}

type Props = {
  title: string;
  /** Makes it a screen on top of the tabs, with a back button. */
  onBack?: () => void;
  /** Stands at the end of the header. */
  actions?: ReactNode;
  /** Stays in reach of the thumb, under the content. */
  footer?: ReactNode;
  /** For content that does its own scrolling. */
  fixed?: boolean;
  children: ReactNode;
};

export function Screen({ title, onBack, actions, footer, fixed, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // On a tab, the tab bar keeps the content off the home bar.
  const foot = { paddingBottom: SPACE.lg + (onBack ? bottom : 0) };
  return (
    <ScreenFrame>
      <View style={[styles.column, styles.header]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Text variant={onBack ? 'heading' : 'title'} level={1} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {fixed ? (
        <View style={[styles.column, styles.fixed]}>{children}</View>
      ) : (
        <TypingScrollView contentContainerStyle={[styles.column, foot]}>
          {children}
        </TypingScrollView>
      )}
      {footer && <View style={[styles.column, styles.footer, foot]}>{footer}</View>}
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  column: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    gap: SPACE.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.row + SPACE.sm,
  },
  back: { marginStart: -SPACE.md },
  title: { flex: 1 },
  fixed: { flex: 1 },
  footer: { paddingTop: SPACE.sm },
}));
