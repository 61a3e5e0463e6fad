import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { space, TOUCH_TARGET } from '@/design/tokens';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { AppText, Card, HStack, Icon, IconButton, VStack } from '../ui';

interface ArrangeRowProps {
  id: number;
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove(step: -1 | 1): void;
}

export function ArrangeRow({ id, name, isFirst, isLast, onMove }: ArrangeRowProps) {
  return (
    <Card isFlush testID="arrange-row">
      <HStack gap="none">
        <Sortable.Handle>
          <VStack align="center" justify="center" style={styles.handle} testID="drag-handle">
            <Icon name="drag-horizontal-variant" tone="muted" />
          </VStack>
        </Sortable.Handle>
        <Portrait id={id} />
        <AppText variant="name" numberOfLines={1} style={styles.name} testID="roster-name">
          {name}
        </AppText>
        <IconButton
          variant="bare"
          icon="arrow-up"
          label={t('roster.arrange.up', { name })}
          isDisabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          variant="bare"
          icon="arrow-down"
          label={t('roster.arrange.down', { name })}
          isDisabled={isLast}
          onPress={() => onMove(1)}
        />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  handle: { width: TOUCH_TARGET + space.xs, height: TOUCH_TARGET + space.sm },
  name: { flex: 1, paddingLeft: space.md },
});
