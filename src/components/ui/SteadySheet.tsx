import { memo, type PropsWithChildren } from 'react';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

const Content = ({ children }: PropsWithChildren<{ isOpen: boolean }>) => children;

const ContentWhileOpen = memo(Content, (_, { isOpen }) => !isOpen);

/**
 * A sheet that keeps its content as it closes. One that is closed while still rising would
 * otherwise rise again when the choice changes its height.
 */
export function SteadySheet({ children, ...sheet }: PropsWithChildren<SheetProps>) {
  return (
    <Sheet {...sheet}>
      <ContentWhileOpen isOpen={sheet.isOpen}>{children}</ContentWhileOpen>
    </Sheet>
  );
}
