import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space, type Tone } from '@/design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useLayout } from './useLayout';

export interface RowContentProps {
  /** A string, or text with `Toned` parts. */
  title: string | ReactElement;
  titleTone?: Tone;
  subtitle?: string | ReactElement | null;
  subtitleTone?: Tone;
  /** A portrait or a thumbnail. For a plain icon, use `icon`. */
  leading?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  value?: string | ReactElement | null;
  /** A value with a tone is set in semibold; without one it is quiet. */
  valueTone?: Tone;
  subValue?: string | ReactElement | null;
  subValueTone?: Tone;
  /** Pips or a pill, before the value. Never a control. */
  trailing?: ReactNode;
  /** A meter or pills, under the words. Never a control. */
  footer?: ReactNode;
}

/** What every kind of row shows. Its parent lays it out with `rowStyles.row`. */
export function RowContent({
  title,
  titleTone,
  subtitle,
  subtitleTone = 'muted',
  leading,
  icon,
  iconTone = 'accent',
  value,
  valueTone,
  subValue,
  subValueTone = 'muted',
  trailing,
  footer,
}: RowContentProps) {
  const { isStacked } = useLayout();
  const align = isStacked ? undefined : 'right';
  return (
    <>
      {leading}
      {icon && <Icon name={icon} tone={iconTone} />}
      <View style={styles.body}>
        <View style={[styles.line, isStacked && stacked.line]}>
          <View style={isStacked ? stacked.words : styles.words}>
            <AppText variant="label" tone={titleTone}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" tone={subtitleTone}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {trailing ? (
            <View style={[styles.trailing, isStacked && stacked.line]}>{trailing}</View>
          ) : null}
          {value || subValue ? (
            <View
              style={[
                styles.values,
                Boolean(trailing) && styles.column,
                isStacked && stacked.values,
              ]}>
              {value ? (
                <AppText
                  variant={valueTone ? 'strong' : 'detail'}
                  tone={valueTone ?? 'soft'}
                  align={align}>
                  {value}
                </AppText>
              ) : null}
              {subValue ? (
                <AppText variant="caption" tone={subValueTone} align={align}>
                  {subValue}
                </AppText>
              ) : null}
            </View>
          ) : null}
        </View>
        {footer}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: 9,
  },
  pressed: { backgroundColor: palette.cardPressed },
});

const styles = StyleSheet.create({
  body: { flex: 1, gap: 6 },
  // A figure too long to sit beside the words drops under them, and so is never split.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  words: { flexGrow: 1, flexBasis: '34%' },
  trailing: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  values: { maxWidth: '100%' },
  // Wide enough for a span, so that the pips before it line up from row to row.
  column: { minWidth: 52 },
});

const stacked = StyleSheet.create({
  line: { justifyContent: 'flex-start' },
  words: { width: '100%' },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
});
