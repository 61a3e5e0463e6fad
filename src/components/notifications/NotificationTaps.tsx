import { router } from 'expo-router';
import { useNotificationTaps } from '@/hooks/notifications';
import { goTo } from '../shell';

/** The Agenda goes underneath, so that going back shows who else is waiting. */
function open(link: string) {
  goTo('/agenda');
  if (link !== '/agenda') router.push(link);
}

export function NotificationTaps() {
  useNotificationTaps(open);
  return null;
}
