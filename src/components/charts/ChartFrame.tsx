import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { graphicProps } from '@/components/ui/graphicProps';
import { HStack, VStack } from '@/components/ui/Stacks';
import { useMeasuredWidth } from '@/components/ui/useMeasuredWidth';

interface ChartFrameProps {
  summary: string;
  height: number;
  draw: (width: number) => ReactNode;
  /** Spread from edge to edge under the drawing. */
  axis?: readonly string[];
  legend?: ReactNode;
}

/** Measures a chart's width, and presents it to screen readers as one sentence. */
export function ChartFrame({ summary, height, draw, axis = [], legend }: ChartFrameProps) {
  const { width, onLayout } = useMeasuredWidth();
  return (
    <VStack gap="xs" {...graphicProps(summary)}>
      {legend}
      <View onLayout={onLayout} style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {draw(width)}
          </Svg>
        )}
      </View>
      {axis.length > 0 && (
        <HStack wraps justify={axis.length > 1 ? 'space-between' : 'flex-end'}>
          {axis.map((label) => (
            <AppText key={label} variant="caption" tone="muted">
              {label}
            </AppText>
          ))}
        </HStack>
      )}
    </VStack>
  );
}
