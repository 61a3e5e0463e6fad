import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/design/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { useLayout } from './useLayout';

export interface LabelledFigure {
  label: string;
  value: string;
  tone?: Tone;
  testID?: string;
}

/** The two to four totals that a list leads with. They wrap when they cannot share a line. */
export function FigureStrip({
  figures,
  testID,
}: {
  figures: readonly LabelledFigure[];
  testID?: string;
}) {
  const { isCompact, isShort } = useLayout();
  const columns = figures.length > 3 && isCompact && !isShort ? 2 : figures.length;
  return (
    <Card style={styles.strip} testID={testID}>
      {figures.map((figure) => (
        <View
          key={figure.label}
          accessible
          style={[
            styles.cell,
            columns === 2 && styles.half,
            columns === 3 && styles.third,
            isShort && styles.oneLine,
          ]}>
          <AppText variant="caption" tone="muted">
            {figure.label}
          </AppText>
          <AppText variant="figure" tone={figure.tone} testID={figure.testID}>
            {figure.value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: space.sm,
  },
  cell: { flexGrow: 1, maxWidth: '100%', paddingRight: space.sm, rowGap: 1 },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  third: { minWidth: '31%' },
  half: { flexGrow: 0, minWidth: '49%' },
});
