import { xor } from 'es-toolkit';
import { ALERT_KINDS, type AlertKind } from '@/features/agenda/kinds';
import { QUEUE_WARNING_HOURS } from '@/features/settings/settings';
import { useSetting } from '@/hooks/core';
import { useNotificationPermission } from '@/hooks/notifications';
import { t } from '@/i18n';
import { Advice } from '../agenda/Advice';
import { KIND_ICONS } from '../agenda/kindIcons';
import { toastFailure } from '../shell';
import { Picker, RowGroup, SwitchRow } from '../ui';

const WARNING_OPTIONS = QUEUE_WARNING_HOURS.map((hours) => ({
  value: hours,
  label: t('notifications.hours', { count: hours }),
}));

export function NotificationSettings() {
  const { permission, ask, openSystemSettings } = useNotificationPermission();
  const [silencedKinds, setSilencedKinds] = useSetting('silencedKinds');
  const [warningHours, setWarningHours] = useSetting('queueWarningHours');
  const askPermission = () => void ask().catch(toastFailure);

  function toggle(kind: AlertKind, isOn: boolean) {
    setSilencedKinds(xor(silencedKinds, [kind]));
    if (isOn && permission === 'unasked') askPermission();
  }

  return (
    <RowGroup
      label={t('notifications.title')}
      note={t('notifications.note')}
      testID="notification-settings">
      {permission === 'unasked' && (
        <Advice
          icon="bell-ring-outline"
          title={t('notifications.unasked.title')}
          message={t('notifications.unasked.message')}
          action={{ label: t('notifications.unasked.action'), onPress: askPermission }}
        />
      )}
      {permission === 'denied' && (
        <Advice
          icon="bell-off-outline"
          tone="attention"
          title={t('notifications.denied.title')}
          message={t('notifications.denied.message')}
          action={{
            label: t('notifications.denied.action'),
            onPress: () => void openSystemSettings().catch(toastFailure),
          }}
        />
      )}
      {ALERT_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          icon={KIND_ICONS[kind]}
          title={t(`agenda.kinds.${kind}`)}
          subtitle={t(`notifications.when.${kind}`)}
          value={!silencedKinds.includes(kind)}
          onChange={(isOn) => toggle(kind, isOn)}
        />
      ))}
      <Picker
        label={t('notifications.queueWarning')}
        options={WARNING_OPTIONS}
        value={warningHours}
        onChange={setWarningHours}
      />
    </RowGroup>
  );
}
