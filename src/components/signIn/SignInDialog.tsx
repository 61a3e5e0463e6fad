import { Platform } from 'react-native';
import { outcomeWords } from '@/features/signIn/wording';
import { useOwners } from '@/hooks/roster';
import { useSignIn } from '@/hooks/signIn';
import { t } from '@/i18n';
import { AppText, Button, Dialog, VStack } from '../ui';
import { FirstSyncProgress } from './FirstSyncProgress';

// Android's sign-in tab always shares the browser's cookies.
const ACCOUNT_HINT = Platform.OS === 'android' ? 'sharedWindow' : 'privateWindow';

/** It stays up during the next sign-in: iOS cannot open the browser over a closing dialog. */
export function SignInDialog() {
  const { outcome, isBusy, start, dismiss } = useSignIn();
  const owners = useOwners();
  if (!outcome) return null;

  const { again, ...words } = outcomeWords(outcome, owners);
  const hasSucceeded = outcome.kind !== 'failed';
  const offersAccounts = hasSucceeded && again !== undefined;
  return (
    <Dialog
      isOpen
      {...words}
      onClose={dismiss}
      buttons={
        <VStack fills>
          {again !== undefined && (
            <Button
              variant="primary"
              label={again}
              isBusy={isBusy}
              onPress={() => start(outcome.intent)}
            />
          )}
          {offersAccounts && (
            <>
              <Button
                label={t('signIn.useAnotherAccount')}
                isDisabled={isBusy}
                onPress={() => start(outcome.intent, { isPrivate: true })}
              />
              <AppText variant="caption" tone="muted" align="center">
                {t(`signIn.accountHint.${ACCOUNT_HINT}`)}
              </AppText>
            </>
          )}
          <Button
            variant={again === undefined ? 'primary' : 'quiet'}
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
