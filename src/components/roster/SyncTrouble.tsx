import { StyleSheet } from 'react-native';
import { space, wash } from '@/design/tokens';
import type { RosterCharacter } from '@/features/roster/character';
import type { OwnedStatus } from '@/features/sync/sectionStatus';
import { causeOf } from '@/features/sync/wording';
import { sectionLabel } from '@/hooks/sync';
import { t } from '@/i18n';
import { ReauthoriseButton } from '../signIn/ReauthoriseButton';
import { AppText, HStack, Icon } from '../ui';

interface SyncTroubleProps {
  character: RosterCharacter;
  failure?: OwnedStatus;
}

function troubleOf({ character: { name, isSignedOut }, failure }: SyncTroubleProps) {
  if (isSignedOut) {
    const words = t('roster.sync.signedOut', { name });
    return { tone: 'attention', icon: 'key-alert-outline', words, needsSignIn: true } as const;
  }
  if (!failure) return null;
  const words = t('common.labelled', {
    label: sectionLabel(failure.sectionId),
    value: causeOf(failure),
  });
  return {
    tone: 'bad',
    icon: 'sync-alert',
    words,
    needsSignIn: failure.problem === 'missingScope',
  } as const;
}

/** Why a character is not syncing, as a strip for a flush card. Draws nothing when all is well. */
export function SyncTrouble(props: SyncTroubleProps) {
  const trouble = troubleOf(props);
  if (!trouble) return null;
  const { tone, icon, words, needsSignIn } = trouble;
  return (
    <HStack gap="none" style={{ backgroundColor: wash(tone) }} testID="sync-trouble">
      <HStack fills style={styles.cause}>
        <Icon name={icon} size="sm" tone={tone} />
        <AppText variant="caption" style={styles.words}>
          {words}
        </AppText>
      </HStack>
      {needsSignIn && <ReauthoriseButton id={props.character.id} name={props.character.name} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  cause: { paddingHorizontal: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});
