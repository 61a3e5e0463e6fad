import type { Href } from 'expo-router';
import { t } from '@/i18n';
import { EmptyState, ScrollPage } from '../ui';
import { goTo } from './destinations';
import { Screen } from './Screen';

const NO_SECTIONS: string[] = [];

export function NotFoundScreen({ parent = '/' }: { parent?: Href }) {
  return (
    <Screen title={t('shell.notFound.title')} parent={parent} sectionIds={NO_SECTIONS}>
      <ScrollPage>
        <EmptyState
          icon="radar"
          title={t('shell.notFound.heading')}
          message={t('shell.notFound.message')}
          action={{ label: t('shell.goToRoster'), onPress: () => goTo('/') }}
        />
      </ScrollPage>
    </Screen>
  );
}
