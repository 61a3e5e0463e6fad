import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, rim, space, wash, widths, type Tone } from '@/design/tokens';
import { t } from '@/i18n';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { useLayout } from './useLayout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What will appear here, and how to get it. */
  message: string;
  /** The gold button. Lesser buttons go in `children`. */
  action?: Action;
  children?: ReactNode;
  tone?: Tone;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
  tone = 'accent',
  testID,
}: EmptyStateProps) {
  const { isShort } = useLayout();
  return (
    <View testID={testID} style={[styles.state, isShort && styles.low]}>
      {isShort ? (
        <Icon name={icon} size="xl" tone={tone} />
      ) : (
        <View style={[styles.orbit, { borderColor: wash(tone) }]}>
          <View style={[styles.disc, { borderColor: rim(tone), backgroundColor: wash(tone) }]}>
            <Icon name={icon} size="xl" tone={tone} />
          </View>
        </View>
      )}
      <AppText role="heading" aria-level={2} variant="figure" align="center">
        {title}
      </AppText>
      <AppText tone="soft" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="primary" {...action} />}
      {children}
    </View>
  );
}

/** The empty state of a search. */
export function NoMatches() {
  return (
    <EmptyState
      icon="magnify"
      tone="muted"
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: widths.dialog,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  low: { maxWidth: widths.sheet, paddingVertical: space.md },
  orbit: { marginBottom: space.sm, padding: space.md, borderWidth: 1, borderRadius: radius.round },
  disc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
  message: { marginBottom: space.md },
});
