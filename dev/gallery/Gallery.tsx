import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, Backdrop, Tabs, UiRoot } from '@/components/ui';
import { space } from '@/design/tokens';
import { ChartsPage } from './ChartsPage';
import { ControlsPage } from './ControlsPage';
import { OverlaysPage } from './OverlaysPage';
import { PartsPage } from './PartsPage';
import { StatesPage } from './StatesPage';

const PAGES = {
  Parts: PartsPage,
  Controls: ControlsPage,
  Overlays: OverlaysPage,
  States: StatesPage,
  Charts: ChartsPage,
};

type PageName = keyof typeof PAGES;

const TABS = (Object.keys(PAGES) as PageName[]).map((name) => ({ value: name, label: name }));

/** Every primitive, with no database behind. */
export function Gallery() {
  const [name, setName] = useState<PageName>('Parts');
  const Page = PAGES[name];
  return (
    <UiRoot>
      <Backdrop role="main">
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
          <AppText role="heading" variant="title" style={styles.title}>
            Gallery
          </AppText>
          <Tabs options={TABS} value={name} onChange={setName} />
          <Page />
        </SafeAreaView>
      </Backdrop>
    </UiRoot>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  title: { paddingTop: space.lg, paddingHorizontal: space.gutter },
});
