import { StyleSheet } from 'react-native';
import { MAX_TITLE_SCALE, space } from '@/design/tokens';
import { useActiveCharacter } from '@/hooks/roster';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { AppText, HStack, Icon, VStack } from '../ui';
import { CharacterSwitcher } from './CharacterSwitcher';

export function DrawerHeader() {
  const [active, setActiveId] = useActiveCharacter();
  if (!active) {
    return (
      <HStack style={[styles.header, styles.wordmark]}>
        <AppText variant="title">{t('shell.appName')}</AppText>
      </HStack>
    );
  }
  return (
    <CharacterSwitcher value={active.id} onChange={setActiveId} testID="drawer-switcher">
      <HStack style={styles.header}>
        <Portrait id={active.id} size="md" isActive />
        <VStack gap="none" fills>
          <AppText variant="name" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {active.name}
          </AppText>
          <AppText
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {active.corporationName}
          </AppText>
        </VStack>
        <Icon name="chevron-down" size="sm" />
      </HStack>
    </CharacterSwitcher>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, padding: space.xs },
  wordmark: { paddingHorizontal: space.md },
});
