import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocked } from '@/state/context';
import { SPACE } from '@/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SheetFrame } from './SheetFrame';

/** Runs `then` once the sheet is gone, when a phone can present something else. */
export type CloseSheet = (then?: () => void) => void;

type Props = {
  title: string;
  /** The sheet is open while it is mounted: unmount it here. */
  onClosed: () => void;
  children: (close: CloseSheet) => ReactNode;
};

const MOST_OF_THE_WINDOW = 0.88;

export function Sheet({ title, onClosed, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MOST_OF_THE_WINDOW;
  const [closing, setClosing] = useState<{ then?: () => void } | null>(null);
  const close: CloseSheet = (then) => setClosing({ then });

  function closed(): void {
    onClosed();
    closing?.then?.();
  }

  // The lock takes the frame away, so one that was closing can no longer report its end.
  const locked = useLocked();
  const finishClosing = useEffectEvent(() => closing && closed());
  useEffect(() => {
    if (locked) finishClosing();
  }, [locked]);

  if (locked) return null;
  return (
    <SheetFrame title={title} closing={closing !== null} onClosed={closed}>
      <ScrollView
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.header}>
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.close')}
            onPress={close}
            style={styles.close}
          />
        </View>
        {children(close)}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: SPACE.sm },
  close: { marginEnd: -SPACE.md },
});
