import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toasts from 'react-native-toast-notifications';

import { useServices } from '@/state/context';
import type { Notice } from '@/state/notices';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_FOR_MS = 7000;

function NoticeBar({ notice, onDone }: { notice: Notice; onDone: () => void }): ReactElement {
  const { notices } = useServices();
  const styles = useStyles();
  const { message, action } = notice;
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Text tone="page" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            onDone();
            action.run().catch(notices.fail);
          }}
        >
          <Text variant="strong" tone="page" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Shows the latest notice above the tab bar and the session switch. */
export function NoticeHost(): ReactElement {
  const { notices } = useServices();
  const { bottom } = useSafeAreaInsets();
  const toasts = useRef<Toasts>(null);

  useEffect(() => {
    function show({ latest }: { latest: Notice | null }): void {
      const hide = (): void => toasts.current?.hideAll();
      hide();
      if (!latest) return;
      toasts.current?.show(latest.message, {
        duration: SHOWN_FOR_MS,
        data: <NoticeBar notice={latest} onDone={hide} />,
      });
    }
    show(notices.getState());
    return notices.subscribe(show);
  }, [notices]);

  return (
    <Toasts
      ref={toasts}
      placement="bottom"
      animationDuration={120}
      offsetBottom={bottom + SIZE.row * 2 + SPACE.xl}
      renderToast={({ data }) => data}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    width: '92%',
    maxWidth: SIZE.dialog,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  action: { minHeight: SIZE.touch, justifyContent: 'center', paddingHorizontal: SPACE.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
