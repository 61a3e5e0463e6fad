import { router, useNavigation, type Href } from 'expo-router';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_TITLE_SCALE, space, TOUCH_TARGET } from '@/design/tokens';
import { useActiveCharacter } from '@/hooks/roster';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { AppText, HStack, IconButton, useLayout, VStack } from '../ui';
import { CharacterSwitcher } from './CharacterSwitcher';
import { PaneContext } from './Split';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Where "back" leads when the screen was opened from a link. Without it, the menu button shows. */
  parent?: Href;
  /** A picture before the title. It takes the place of the character switcher. */
  leading?: ReactNode;
  /** Icon buttons. A phone has room for one. */
  actions?: ReactNode;
}

function ActiveCharacterButton() {
  const [active, setActiveId] = useActiveCharacter();
  if (!active) return null;
  return (
    <CharacterSwitcher
      value={active.id}
      onChange={setActiveId}
      opensAtRight
      testID="header-switcher">
      <VStack align="center" justify="center" style={styles.portrait}>
        <Portrait id={active.id} isActive />
      </VStack>
    </CharacterSwitcher>
  );
}

export function ScreenHeader({ title, subtitle, parent, leading, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const { isWide, isShort } = useLayout();
  const pane = use(PaneContext);
  const hasBack = parent !== undefined && pane !== 'detail';
  const hasMenu = parent === undefined && !isWide;

  return (
    <HStack
      gap="xxs"
      style={[styles.header, isShort && styles.low, (hasBack || hasMenu) && styles.besideButton]}>
      {hasBack && (
        <IconButton
          variant="bare"
          icon="arrow-left"
          label={t('shell.back')}
          onPress={() => (router.canGoBack() ? router.back() : router.replace(parent))}
        />
      )}
      {hasMenu && (
        <IconButton
          variant="bare"
          icon="menu"
          label={t('shell.openMenu')}
          onPress={() => navigation.dispatch({ type: 'OPEN_DRAWER' })}
        />
      )}
      <HStack gap="md" fills>
        {leading}
        <VStack gap="none" fills style={isShort && styles.oneLine}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
              testID="screen-subtitle">
              {subtitle}
            </AppText>
          ) : null}
        </VStack>
      </HStack>
      {actions}
      {!isWide && !leading && <ActiveCharacterButton />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingVertical: space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  low: { minHeight: TOUCH_TARGET, paddingVertical: space.xxs },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  besideButton: { paddingLeft: space.xs },
  portrait: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
