import { BottomSheet, BottomSheetView } from '@expo/ui/community/bottom-sheet';
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useColors } from '@/theme';

import type { SheetFrameProps } from './types';

export function SheetFrame({ closing, onClosed, children }: SheetFrameProps): ReactElement {
  const { page } = useColors();
  return (
    <BottomSheet
      index={closing ? -1 : 0}
      enablePanDownToClose
      onClose={onClosed}
      backgroundStyle={{ backgroundColor: page }}
    >
      <BottomSheetView>
        <SafeAreaView edges={['bottom']}>{children}</SafeAreaView>
      </BottomSheetView>
    </BottomSheet>
  );
}
