import { StyleSheet, View } from 'react-native';
import type { Corporation } from '@/db/corporations';
import type { Director } from '@/db/directors';
import { space } from '@/design/tokens';
import { useUnlinkDirector } from '@/hooks/corporations';
import { useOwners } from '@/hooks/roster';
import { useSignIn } from '@/hooks/signIn';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { Button, ConfirmDialog, ListRow, Notice, Pill, useDisclosure } from '../ui';
import type { Registrar } from './useRegistrar';

interface DirectorRowProps {
  director: Director;
  corporation: Corporation;
  registrar: Registrar;
}

export function DirectorRow({ director, corporation, registrar }: DirectorRowProps) {
  const { characterId, standing } = director;
  const name = useOwners().get(characterId)?.name ?? '';
  const signIn = useSignIn();
  const unlink = useUnlinkDirector();
  const [confirmation, askToUnlink] = useDisclosure();
  const isLast = corporation.directors.length === 1;
  const needsSignIn = standing === 'signedOut' || standing === 'missingScopes';
  const reauthorise = {
    label: t('corporations.reauthorise'),
    isDisabled: !registrar.isOnline || registrar.isBusy || signIn.isBusy,
    // Not a new registration, which checks the role first and so needs a token that works.
    onPress: () => signIn.reauthorise(characterId),
  };

  return (
    <View testID="director-row">
      <ListRow
        leading={<Portrait id={characterId} />}
        title={name}
        trailing={
          <Pill
            tone={standing === 'acting' ? 'good' : 'attention'}
            label={t(`corporations.standings.${standing}`)}
          />
        }
        controls={
          <Button
            variant="quiet"
            label={t('corporations.unlink.action')}
            spokenLabel={t('corporations.unlink.named', { name })}
            onPress={askToUnlink}
          />
        }
      />
      {standing !== 'acting' && (
        <View style={styles.remedy}>
          <Notice
            tone="muted"
            message={t(`corporations.remedies.${standing}`)}
            action={needsSignIn ? reauthorise : undefined}
          />
        </View>
      )}
      <ConfirmDialog
        {...confirmation}
        isDestructive
        title={t('corporations.unlink.title', { name })}
        message={t(isLast ? 'corporations.unlink.last' : 'corporations.unlink.notLast', {
          name,
          corporation: corporation.name,
        })}
        confirmLabel={t('corporations.unlink.action')}
        onConfirm={() => unlink(characterId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  remedy: { paddingHorizontal: space.md, paddingBottom: space.md },
});
