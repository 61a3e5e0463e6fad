import { AreaChart } from '@/components/charts';
import {
  AppText,
  Card,
  Figure,
  HStack,
  Icon,
  Pill,
  ScrollPage,
  showToast,
  Tile,
  TileGrid,
} from '@/components/ui';
import { HISTORY, NOW } from './samples';

const TILES = [
  {
    icon: 'school',
    title: 'Training',
    value: '9 of 12',
    note: '1 lapsed · 1 paused',
    noteTone: 'attention',
  },
  {
    icon: 'wallet',
    title: 'Wallet',
    value: '51.30B',
    valueTone: 'isk',
    note: '+212.0M today',
    noteTone: 'good',
  },
  { icon: 'swap-vertical', title: 'Orders', value: '84 open', note: '6.20B on sale' },
  { icon: 'file-sign', title: 'Contracts', value: '7 open', note: '2 in progress' },
  { icon: 'factory', title: 'Industry', value: '6 ready', note: '14 of 43 slots free' },
  { icon: 'pickaxe', title: 'Mining', value: '1.84B', valueTone: 'isk', note: 'Last 30 days' },
  { icon: 'earth', title: 'Planets', value: '24 colonies', note: 'Next stops in 5h' },
  {
    icon: 'cube-outline',
    title: 'Assets',
    value: '91.40B',
    valueTone: 'isk',
    note: '18,204 items · 63 places',
  },
] as const;

export function StatsMock() {
  return (
    <ScrollPage>
      <Card onPress={() => showToast('Wealth')}>
        <HStack wraps justify="space-between">
          <HStack>
            <Icon name="chart-line" size="sm" tone="accent" />
            <AppText variant="strong" tone="soft">
              Wealth
            </AppText>
          </HStack>
          <Pill tone="good" label="+4.10B in 30 days" />
        </HStack>
        <Figure value="142.7B" unit="ISK" />
        <AreaChart label="Wealth" points={HISTORY} now={NOW} hasAxis={false} />
      </Card>
      <TileGrid>
        {TILES.map((tile) => (
          <Tile key={tile.title} {...tile} onPress={() => showToast(tile.title)} />
        ))}
      </TileGrid>
    </ScrollPage>
  );
}
