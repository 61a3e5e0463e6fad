import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, tones, typeScale, type TextVariant, type Tone } from '@/design/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  tone = 'plain',
  align,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.base, styles[variant], { color: tones[tone], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Colours a few words inside an `AppText`, keeping its size. */
export function Toned({ tone, children }: { tone: Tone; children: TextProps['children'] }) {
  return <Text style={{ color: tones[tone] }}>{children}</Text>;
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'] },
  ...typeScale,
});
