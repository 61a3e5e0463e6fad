import { REFRESH_MINUTES } from '@/features/settings/settings';
import { useSetting } from '@/hooks/core';
import { useKillboardSetting } from '@/hooks/settings';
import { t } from '@/i18n';
import { Picker, RowGroup, SwitchRow } from '../ui';

export function RefreshRows() {
  const [refreshMinutes, setRefreshMinutes] = useSetting('refreshMinutes');
  const [usesKillboard, setUsesKillboard] = useKillboardSetting();
  return (
    <RowGroup label={t('settings.refresh.label')} note={t('settings.refresh.note')}>
      <SwitchRow
        title={t('settings.refresh.killboard')}
        subtitle={t('settings.refresh.killboardHint')}
        value={usesKillboard}
        onChange={setUsesKillboard}
      />
      <Picker
        label={t('settings.refresh.interval')}
        options={REFRESH_MINUTES.map((minutes) => ({
          value: minutes,
          label: t('settings.refresh.minutes', { minutes }),
        }))}
        value={refreshMinutes}
        onChange={setRefreshMinutes}
      />
    </RowGroup>
  );
}
