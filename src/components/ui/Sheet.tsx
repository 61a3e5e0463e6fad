import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, type PropsWithChildren } from 'react';
import { SheetFrame, useSheetPadding, type SheetProps } from './SheetFrame';
import { VStack } from './Stacks';

const Content = ({ children }: PropsWithChildren<{ isOpen: boolean }>) => children;

// A sheet that is closed while still rising would rise again if its height then changed.
const ContentWhileOpen = memo(Content, (_, { isOpen }) => !isOpen);

/**
 * A bottom sheet as tall as its content. The content is drawn at `UiRoot`, so it sees only the
 * contexts above that. Ask for text in a `PromptDialog`, which makes room for the keyboard.
 */
export function Sheet({ children, ...props }: PropsWithChildren<SheetProps>) {
  const padding = useSheetPadding();
  return (
    <SheetFrame {...props}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <VStack style={padding}>
          <ContentWhileOpen isOpen={props.isOpen}>{children}</ContentWhileOpen>
        </VStack>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
