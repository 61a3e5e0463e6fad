import { sum } from 'es-toolkit';
import { usePathname } from 'expo-router';
import { memo } from 'react';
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

interface EntryProps {
  destination: Destination;
  /** Whether the player is on its screen, on one that it leads to, or elsewhere. */
  standing: 'here' | 'within' | 'away';
  onLeave(): void;
}

const Entry = memo(function Entry({ destination, standing, onLeave }: EntryProps) {
  const { name, href, icon } = destination;
  const isCurrent = standing !== 'away';
  const tone = isCurrent ? 'accent' : 'soft';
  return (
    <Tappable
      role="link"
      accessibilityState={{ selected: isCurrent }}
      style={[styles.entry, isCurrent && styles.current]}
      onPress={() => {
        onLeave();
        if (standing !== 'here') goTo(href);
      }}>
      <Icon name={icon} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.label}>
        {t(`shell.destinations.${name}`)}
      </AppText>
      {name === 'agenda' && <WaitingBadge />}
    </Tappable>
  );
});

export function DrawerMenu({ onLeave }: { onLeave(): void }) {
  const path = usePathname();

  function standingAt(destination: Destination) {
    if (destination !== destinationAt(path)) return 'away';
    return path === destination.href ? 'here' : 'within';
  }

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} role="navigation" style={styles.menu}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.entries}>
        <DrawerHeader />
        {DESTINATIONS.map((destination) => (
          <Entry
            key={destination.name}
            destination={destination}
            standing={standingAt(destination)}
            onLeave={onLeave}
          />
        ))}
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
