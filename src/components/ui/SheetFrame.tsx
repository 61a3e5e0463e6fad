import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, widths } from '@/design/tokens';
import { t } from '@/i18n';
import { SheetGround, SheetHeading, SheetScrim } from './SheetChrome';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

const FULL_HEIGHT = ['100%'];

function ModalLayer({ children }: PropsWithChildren) {
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('common.sheet')}
      testID="sheet"
      style={[StyleSheet.absoluteFill, styles.layer]}>
      {children}
    </View>
  );
}

type SheetFrameProps = PropsWithChildren<SheetProps & { isTall?: boolean }>;

/** Opens and closes a bottom sheet from `isOpen`. Its child is one of the library's scrollables. */
export function SheetFrame(props: SheetFrameProps) {
  // Most of a screen's sheets are never opened, and so cost it nothing.
  const [wasOpened, setWasOpened] = useState(false);
  if (props.isOpen && !wasOpened) setWasOpened(true);
  return wasOpened ? <MountedSheet {...props} /> : null;
}

function MountedSheet({ isOpen, onClose, title, isTall, children }: SheetFrameProps) {
  const sheet = useRef<BottomSheetModal>(null);
  // Unlike `sheet`, this is not cleared on unmounting.
  const lastShown = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const { width, height } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + space.xl;
  const Heading = useCallback(() => <SheetHeading title={title} />, [title]);

  useEffect(() => {
    // Dismissing a sheet that has already gone would stop it opening again.
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    lastShown.current = sheet.current;
    Keyboard.dismiss();
    if (isOpen) sheet.current?.present();
    else sheet.current?.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [isOpen, onClose]);

  // A sheet that is unmounted while open slides away, and must not then report a close.
  useEffect(
    () => () => {
      isPresented.current = false;
    },
    []
  );

  // The library lets a sheet rise, and stay, when its screen goes in the frame before.
  function dismissIfUnwanted(index: number) {
    if (index >= 0 && !isPresented.current) lastShown.current?.dismiss();
  }

  function reportDismissal() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      stackBehavior="push"
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? FULL_HEIGHT : undefined}
      topInset={topInset}
      // On turning the phone, the library will not move a sheet to the very top, and so loses it.
      maxDynamicContentSize={height - topInset - 1}
      onChange={dismissIfUnwanted}
      onDismiss={reportDismissal}
      containerComponent={ModalLayer}
      backdropComponent={SheetScrim}
      backgroundComponent={SheetGround}
      handleComponent={Heading}
      style={{ marginHorizontal: Math.max(0, (width - widths.sheet) / 2) }}>
      {children}
    </BottomSheetModal>
  );
}

/** Gutters for a sheet's content, clear of the home bar. */
export function useSheetPadding() {
  return { paddingHorizontal: space.gutter, paddingBottom: useSafeAreaInsets().bottom + space.lg };
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
});
