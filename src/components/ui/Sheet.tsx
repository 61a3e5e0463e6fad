import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { SheetFrame, useSheetPadding, type SheetProps } from './SheetFrame';
import { VStack } from './Stacks';

/**
 * A bottom sheet as tall as its content. The content is drawn at `UiRoot`, so it sees only the
 * contexts above that. Ask for text in a `PromptDialog`, which makes room for the keyboard.
 */
export function Sheet({ children, ...props }: PropsWithChildren<SheetProps>) {
  const padding = useSheetPadding();
  return (
    <SheetFrame {...props}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <VStack style={padding}>{children}</VStack>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
