import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/design/tokens';
import { t } from '@/i18n';
import { AppText, Button, HStack, Icon, VStack, type Action, type IconName } from '../ui';

interface AdviceProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action: Action;
  onDismiss?: () => void;
}

/** Something worth setting up, with the button that does it. It fills a card or a row of one. */
export function Advice({ icon, tone = 'accent', title, message, action, onDismiss }: AdviceProps) {
  return (
    <HStack wraps justify="flex-end" style={styles.advice}>
      <HStack gap="md" align="flex-start" style={styles.words}>
        <Icon name={icon} tone={tone} />
        <VStack gap="none" fills>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="detail" tone="soft">
            {message}
          </AppText>
        </VStack>
      </HStack>
      <HStack wraps justify="flex-end" style={styles.buttons}>
        {onDismiss && <Button variant="quiet" label={t('agenda.notNow')} onPress={onDismiss} />}
        <Button {...action} />
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  advice: { padding: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  buttons: { flexShrink: 1 },
});
