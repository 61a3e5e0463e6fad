import { sum } from 'es-toolkit';
import { usePathname } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palette, radius, space } from '@/design/tokens';
import { useAlertCounts } from '@/hooks/alerts';
import { t } from '@/i18n';
import { AppText, CountBadge, Icon, Tappable } from '../ui';
import { destinationAt, DESTINATIONS, goTo, type Destination } from './destinations';
import { DrawerHeader } from './DrawerHeader';

function WaitingBadge() {
  const count = sum([...useAlertCounts().values()]);
  return (
    <CountBadge count={count} label={t('agenda.waitingCount', { count })} testID="agenda-badge" />
  );
}

export function DrawerMenu({ onLeave }: { onLeave(): void }) {
  const path = usePathname();

  function renderEntry(destination: Destination) {
    const { name, href, icon } = destination;
    const isCurrent = destination === destinationAt(path);
    const tone = isCurrent ? 'accent' : 'soft';
    return (
      <Tappable
        key={name}
        role="link"
        accessibilityState={{ selected: isCurrent }}
        style={[styles.entry, isCurrent && styles.current]}
        onPress={() => {
          onLeave();
          if (path !== href) goTo(href);
        }}>
        <Icon name={icon} tone={tone} />
        <AppText variant="label" tone={tone} style={styles.label}>
          {t(`shell.destinations.${name}`)}
        </AppText>
        {name === 'agenda' && <WaitingBadge />}
      </Tappable>
    );
  }

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} role="navigation" style={styles.menu}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.entries}>
        <DrawerHeader />
        {DESTINATIONS.map(renderEntry)}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  entries: { padding: space.sm, gap: space.xxs },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  current: { backgroundColor: palette.selection },
  label: { flex: 1 },
});
