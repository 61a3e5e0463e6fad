import { formatGameDay } from '@/features/format';
import { useSetting } from '@/hooks/core';
import { useAbout } from '@/hooks/settings';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { ListRow, RowGroup } from '../ui';

export function AboutRows() {
  const { version, gameDataDay } = useAbout();
  const [usesKillboard] = useSetting('usesKillboard');
  const now = useNow();
  return (
    <>
      <RowGroup label={t('settings.privacy.label')} note={t('settings.privacy.note')}>
        <ListRow title={t('settings.privacy.game')} subtitle={t('settings.privacy.gameHint')} />
        <ListRow
          title={t('settings.privacy.killboard')}
          subtitle={t(`settings.privacy.${usesKillboard ? 'killboardOn' : 'killboardOff'}`)}
        />
        <ListRow title={t('settings.privacy.files')} subtitle={t('settings.privacy.filesHint')} />
      </RowGroup>
      <RowGroup label={t('settings.about.label')} note={t('settings.about.trademark')}>
        <ListRow title={t('settings.about.version')} value={version} />
        <ListRow
          title={t('settings.about.gameData')}
          value={gameDataDay ? formatGameDay(gameDataDay, now) : t('common.noValue')}
        />
      </RowGroup>
    </>
  );
}
