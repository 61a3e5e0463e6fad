import { AreaChart, StackedBar } from '@/components/charts';
import { Avatar, Card, Figure, FigureStrip, GroupedList, ListRow } from '@/components/ui';
import { formatAmount, formatIsk } from '@/features/format';
import { FLEET, HISTORY, NOW } from './samples';

const RICHEST = Math.max(...FLEET.map(({ wallet, assets }) => wallet + assets));

export function WealthMock() {
  return (
    <GroupedList
      sections={[{ key: 'characters', label: 'By character', rows: FLEET }]}
      keyOf={({ name }) => name}
      renderRow={({ name, wallet, assets }) => (
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          value={formatIsk(wallet + assets)}
          valueTone="plain"
          footer={
            <StackedBar
              max={RICHEST}
              parts={[
                { label: 'Wallet', value: wallet, tone: 'isk' },
                { label: 'Assets', value: assets, tone: 'accent' },
              ]}
            />
          }
        />
      )}
      header={
        <>
          <Card>
            <Figure label="Total" value={formatAmount(142_718_406_220)} unit="ISK" />
            <AreaChart label="Wealth" points={HISTORY} now={NOW} />
          </Card>
          <FigureStrip
            figures={[
              { label: 'Wallet', value: '51.30B', tone: 'isk' },
              { label: 'Assets', value: '91.40B', tone: 'accent' },
              { label: 'Also in orders', value: '8.90B' },
            ]}
          />
        </>
      }
    />
  );
}
