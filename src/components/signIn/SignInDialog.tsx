import { Platform } from 'react-native';
import type { ShownOutcome } from '@/features/signIn/wording';
import { useOutcomeWords, useSignIn } from '@/hooks/signIn';
import { t } from '@/i18n';
import { AppText, Button, Dialog, VStack } from '../ui';
import { FirstSyncProgress } from './FirstSyncProgress';

// Android's sign-in tab always shares the browser's cookies.
const ACCOUNT_HINT = Platform.OS === 'android' ? 'sharedWindow' : 'privateWindow';

/** It stays up during the next sign-in, so that the browser never opens over a closing dialog. */
export function SignInDialog({ outcome }: { outcome: ShownOutcome }) {
  const { isBusy, start, dismiss } = useSignIn();
  const { next, ...words } = useOutcomeWords(outcome);
  const hasSucceeded = outcome.kind !== 'failed';
  return (
    <Dialog
      isOpen
      {...words}
      onClose={dismiss}
      buttons={
        <VStack fills>
          {next && (
            <Button
              variant="primary"
              label={next.label}
              isBusy={isBusy}
              onPress={() => start(next.intent)}
            />
          )}
          {next && hasSucceeded && (
            <>
              <Button
                label={t('signIn.useAnotherAccount')}
                isDisabled={isBusy}
                onPress={() => start(next.intent, { isPrivate: true })}
              />
              <AppText variant="caption" tone="muted" align="center">
                {t(`signIn.accountHint.${ACCOUNT_HINT}`)}
              </AppText>
            </>
          )}
          <Button
            variant={next ? 'quiet' : 'primary'}
            label={t(hasSucceeded ? 'common.done' : 'common.close')}
            onPress={dismiss}
          />
        </VStack>
      }>
      {hasSucceeded && (
        <FirstSyncProgress key={outcome.characterId} characterId={outcome.characterId} />
      )}
    </Dialog>
  );
}
