import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Message } from '@/components/Message';
import { ScreenFrame } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useServices } from '@/state/context';
import { SIZE, SPACE } from '@/theme';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { appLock } = useServices();
  const failure = useStore(appLock, (state) => state.failure);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    // Android's Back would otherwise close the hidden screen.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.xl }]}>
        <View style={styles.middle}>
          <Icon name="lock-outline" tone="accent" size={SIZE.picture} />
          <Text variant="title" level={1} style={styles.title}>
            {t('lock.locked')}
          </Text>
        </View>
        <Message text={failure} />
        <Button label={t('lock.unlock')} onPress={appLock.unlock} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.dialog,
    alignSelf: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.lg },
  title: { textAlign: 'center' },
});
