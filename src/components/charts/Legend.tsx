import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/Stacks';
import { tones, type Tone } from '@/design/tokens';

export function Legend({ entries }: { entries: readonly { label: string; tone: Tone }[] }) {
  return (
    <HStack wraps gap="md">
      {entries.map(({ label, tone }) => (
        <HStack key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: tones[tone] }]} />
          <AppText variant="caption" tone="soft">
            {label}
          </AppText>
        </HStack>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
