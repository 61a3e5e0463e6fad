import { StyleSheet, View } from 'react-native';
import { palette, rim, tones } from '@/design/tokens';
import { t } from '@/i18n';
import { graphicProps } from './graphicProps';

interface LevelPipsProps {
  held: number;
  /** The level being trained or queued. */
  training?: number;
  /** The level that a hull or a plan needs. */
  wanted?: number;
}

const LEVELS = [1, 2, 3, 4, 5];

export function LevelPips({ held, training = 0, wanted = 0 }: LevelPipsProps) {
  const spoken = [
    t('common.level.held', { level: held }),
    training > held && t('common.level.training', { level: training }),
    wanted > held && t('common.level.wanted', { level: wanted }),
  ];

  function lookOf(level: number) {
    if (level <= held) return styles.held;
    if (level <= training) return styles.training;
    return level <= wanted ? styles.wanted : styles.empty;
  }

  return (
    <View {...graphicProps(spoken.filter(Boolean).join(', '))} style={styles.pips}>
      {LEVELS.map((level) => (
        <View key={level} style={[styles.pip, lookOf(level)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pips: { flexDirection: 'row', gap: 3 },
  pip: { width: 10, height: 10, borderWidth: 1, borderRadius: 2 },
  held: { borderColor: tones.accent, backgroundColor: tones.accent },
  training: { borderColor: tones.accent, backgroundColor: rim('accent') },
  wanted: { borderColor: tones.attention },
  empty: { borderColor: palette.line, backgroundColor: palette.well },
});
