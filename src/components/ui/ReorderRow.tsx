import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { space, TOUCH_TARGET } from '@/design/tokens';
import { t } from '@/i18n';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stacks';

const ARROWS = [
  { way: 'up', by: -1 },
  { way: 'down', by: 1 },
] as const;

interface ReorderRowProps {
  /** For screen readers. */
  name: string;
  canMove: (by: -1 | 1) => boolean;
  onMove: (by: -1 | 1) => void;
  children: ReactNode;
  testID: string;
}

export function ReorderRow({ name, canMove, onMove, children, testID }: ReorderRowProps) {
  return (
    <Card isFlush testID={testID}>
      <HStack gap="none" style={styles.row}>
        <Sortable.Handle>
          <VStack align="center" justify="center" style={styles.handle} testID="drag-handle">
            <Icon name="drag-horizontal-variant" tone="muted" />
          </VStack>
        </Sortable.Handle>
        <HStack fills gap="md">
          {children}
        </HStack>
        {ARROWS.map(({ way, by }) => (
          <IconButton
            key={way}
            variant="bare"
            icon={`arrow-${way}`}
            label={t(`common.move.${way}`, { name })}
            isDisabled={!canMove(by)}
            onPress={() => onMove(by)}
          />
        ))}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, paddingRight: space.xs },
  handle: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
