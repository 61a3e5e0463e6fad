import { KillmailsScreen } from '@/components/killmails/KillmailsScreen';

export default function KillmailRoute() {
  return <KillmailsScreen alone="detail" />;
}
