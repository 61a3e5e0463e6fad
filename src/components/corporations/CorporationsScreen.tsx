import { useMemo } from 'react';
import { WEALTH_SECTION_IDS } from '@/features/wealth/wealth';
import { useCorporations } from '@/hooks/corporations';
import { t } from '@/i18n';
import { ReadState, Screen } from '../shell';
import { ActionBar, Button, EmptyState, ScrollPage, useDisclosure, VStack } from '../ui';
import { CorporationPanel } from './CorporationPanel';
import { DirectorPicker } from './DirectorPicker';
import { RegistrationFailure } from './RegistrationFailure';
import { useRegistrar } from './useRegistrar';

const SECTION_IDS = [...WEALTH_SECTION_IDS, 'roles'];

export function CorporationsScreen() {
  const read = useCorporations();
  const corporations = read.data;
  const registrar = useRegistrar();
  const [picker, openPicker] = useDisclosure();
  // Directors too, so that a refresh checks their roles.
  const ownerIds = useMemo(
    () =>
      (corporations ?? []).flatMap(({ id, directors }) => [
        id,
        ...directors.map(({ characterId }) => characterId),
      ]),
    [corporations]
  );
  const register = {
    label: t('corporations.register'),
    isBusy: registrar.isBusy,
    isDisabled: !registrar.isOnline,
    onPress: openPicker,
  };

  return (
    <Screen
      title={t('corporations.title')}
      sectionIds={SECTION_IDS}
      ownerIds={ownerIds}
      testID="corporations-screen">
      {corporations?.length ? (
        <>
          <ScrollPage>
            <VStack gap="xxl">
              {corporations.map((corporation) => (
                <CorporationPanel
                  key={corporation.id}
                  corporation={corporation}
                  registrar={registrar}
                />
              ))}
            </VStack>
          </ScrollPage>
          <ActionBar>
            <Button variant="primary" {...register} />
          </ActionBar>
        </>
      ) : (
        <ScrollPage>
          <ReadState read={read}>
            <EmptyState
              icon="domain"
              title={t('corporations.empty.title')}
              message={t('corporations.empty.message')}
              action={register}
            />
          </ReadState>
        </ScrollPage>
      )}
      <DirectorPicker {...picker} onPick={registrar.register} />
      <RegistrationFailure registrar={registrar} />
    </Screen>
  );
}
