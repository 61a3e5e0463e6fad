import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, Backdrop, Tabs, UiRoot } from '@/components/ui';
import { space } from '@/design/tokens';
import { AgendaMock } from './AgendaMock';
import { ChartsPage } from './ChartsPage';
import { ControlsPage } from './ControlsPage';
import { OverlaysPage } from './OverlaysPage';
import { PartsPage } from './PartsPage';
import { QueueMock } from './QueueMock';
import { RosterMock } from './RosterMock';
import { ShipMock } from './ShipMock';
import { StatesPage } from './StatesPage';
import { StatsMock } from './StatsMock';
import { WealthMock } from './WealthMock';

const PAGES = {
  Roster: RosterMock,
  Stats: StatsMock,
  Wealth: WealthMock,
  Agenda: AgendaMock,
  Ship: ShipMock,
  Queue: QueueMock,
  Parts: PartsPage,
  Controls: ControlsPage,
  Overlays: OverlaysPage,
  States: StatesPage,
  Charts: ChartsPage,
};

type PageName = keyof typeof PAGES;

const TABS = (Object.keys(PAGES) as PageName[]).map((name) => ({ value: name, label: name }));

/** Every primitive, and mock screens made of them, with no database behind. */
export function Gallery() {
  const [name, setName] = useState<PageName>('Roster');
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
