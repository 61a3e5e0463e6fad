import { DarkTheme, ThemeProvider, usePathname } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, widths } from '@/design/tokens';
import { t } from '@/i18n';
import { useLayout } from '../ui';
import { isDestination } from './destinations';
import { DrawerMenu } from './DrawerMenu';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.sky } };
const SLIDING_WIDTH = 280;

export function DrawerLayout() {
  const { isWide } = useLayout();
  const { left } = useSafeAreaInsets();
  const path = usePathname();
  return (
    <ThemeProvider value={THEME}>
      <Drawer
        drawerContent={({ navigation }) => <DrawerMenu onLeave={navigation.closeDrawer} />}
        screenOptions={{
          headerShown: false,
          drawerType: isWide ? 'permanent' : 'front',
          drawerStyle: [styles.drawer, { width: left + (isWide ? widths.drawer : SLIDING_WIDTH) }],
          overlayColor: palette.scrim,
          overlayAccessibilityLabel: t('shell.closeMenu'),
          // Deeper in, a swipe from the edge means "back".
          swipeEnabled: isDestination(path),
        }}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  drawer: { backgroundColor: palette.sky, borderRightWidth: 1, borderRightColor: palette.line },
});
