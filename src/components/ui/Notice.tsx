import { StyleSheet, View } from 'react-native';
import { radius, rim, space, wash } from '@/design/tokens';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';

export const NOTICE_ICONS = {
  muted: 'information-outline',
  accent: 'information-outline',
  good: 'check-circle-outline',
  attention: 'alert-outline',
  bad: 'alert-circle-outline',
} as const;

export type NoticeTone = keyof typeof NOTICE_ICONS;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: Action;
  testID?: string;
}

/** A banner that stays for as long as what it says is true. */
export function Notice({
  message,
  title,
  tone = 'accent',
  icon = NOTICE_ICONS[tone],
  action,
  testID,
}: NoticeProps) {
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.notice, { backgroundColor: wash(tone), borderColor: rim(tone) }]}>
      <View style={styles.body}>
        <Icon name={icon} size="sm" tone={tone} />
        <View style={styles.words}>
          {title ? <AppText variant="strong">{title}</AppText> : null}
          <AppText variant="detail" tone={title ? 'soft' : 'plain'}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button variant="quiet" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderRadius: radius.md,
  },
  body: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 200,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
