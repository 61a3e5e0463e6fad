import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Corporation } from '@/db/corporations';
import { space } from '@/design/tokens';
import { t } from '@/i18n';
import { AppText, Card, HStack, Icon, useLayout } from '../ui';

const VIEWS = [
  { name: 'wealth', icon: 'chart-line' },
  { name: 'wallet', icon: 'wallet' },
  { name: 'assets', icon: 'package-variant-closed' },
  { name: 'orders', icon: 'swap-vertical' },
  { name: 'contracts', icon: 'file-sign' },
  { name: 'industry', icon: 'factory' },
] as const;

const NARROWEST = 108;

/** The combined views, each narrowed to one corporation. */
export function CorporationViews({ corporation }: { corporation: Corporation }) {
  const { isSplit, isShort } = useLayout();
  const minWidth = NARROWEST * useWindowDimensions().fontScale;
  return (
    <HStack wraps>
      {VIEWS.map(({ name, icon }) => {
        const view = t(`corporations.views.${name}`);
        return (
          <Card
            key={name}
            label={t('corporations.openView', { view, corporation: corporation.name })}
            onPress={() => router.push(`/stats/${name}?owner=${corporation.id}`)}
            style={[styles.view, { minWidth }, !isSplit && !isShort && styles.third]}>
            <Icon name={icon} size="sm" tone="accent" />
            <AppText variant="strong" tone="soft">
              {view}
            </AppText>
          </Card>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: space.xs },
  third: { flexBasis: '31%' },
});
