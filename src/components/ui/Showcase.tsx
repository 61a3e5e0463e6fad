import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { gradients, palette, radius, space } from '@/design/tokens';
import { Card } from './Card';
import { CoverImage } from './CoverImage';
import { Icon, type IconName } from './Icon';
import { HStack } from './Stacks';
import { useLayout } from './useLayout';

interface ShowcaseProps {
  /** A square picture, such as a ship's render. */
  uri?: string | null;
  icon: IconName;
  /** Pills, shown under the picture. */
  children?: ReactNode;
}

const PICTURE = { usual: 156, short: 88 };

/** The lit stage that a ship's or a killmail's page opens with. */
export function Showcase({ uri, icon, children }: ShowcaseProps) {
  const glowId = useId();
  const { isShort } = useLayout();
  const side = isShort ? PICTURE.short : PICTURE.usual;
  return (
    <Card isFlush>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={glowId} r="65%">
            <Stop offset="0" stopColor={gradients.raised[0]} />
            <Stop offset="1" stopColor={palette.overlay} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
      </Svg>
      <View style={[styles.stage, isShort && styles.oneLine]}>
        <View aria-hidden style={[styles.picture, { width: side, height: side }]}>
          <Icon name={icon} size="xl" tone="muted" />
          <CoverImage uri={uri} />
        </View>
        {children ? (
          <HStack wraps justify="center">
            {children}
          </HStack>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.md, padding: space.md },
  oneLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  picture: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.lineStrong,
    borderRadius: radius.lg,
    backgroundColor: palette.overlay,
  },
});
