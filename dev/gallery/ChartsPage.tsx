import { AreaChart, DayBars } from '@/components/charts';
import { Card, Figure, ScrollPage } from '@/components/ui';
import { formatAmount } from '@/features/format';
import { lastDays, NOW } from './samples';

const INCOME = lastDays(30, (index) => ((index * 7) % 11) * 40e6);
const SPENDING = lastDays(30, (index) => ((index * 5) % 7) * -30e6);

export function ChartsPage() {
  return (
    <ScrollPage>
      <Card>
        <Figure label="Fifteen digits" value={formatAmount(888_888_888_888_888)} unit="ISK" />
      </Card>
      <Card>
        <DayBars
          now={NOW}
          above={{ label: 'Income', tone: 'good', points: INCOME }}
          below={{ label: 'Spending', tone: 'bad', points: SPENDING }}
        />
      </Card>
      <Card>
        <DayBars
          now={NOW}
          height={64}
          above={{ label: 'Ore value', tone: 'isk', points: INCOME }}
        />
      </Card>
      {[0, 1, 2].map((count) => (
        <Card key={count}>
          <AreaChart
            label="Wealth"
            now={NOW}
            height={48}
            points={lastDays(count, (index) => index * 1e9)}
          />
        </Card>
      ))}
    </ScrollPage>
  );
}
