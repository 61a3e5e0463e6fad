import { KillmailsScreen } from '@/components/killmails/KillmailsScreen';

export default function KillmailsRoute() {
  return <KillmailsScreen alone="list" />;
}
