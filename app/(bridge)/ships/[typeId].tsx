import { ShipsScreen } from '@/components/ships/ShipsScreen';

export default function Ship() {
  return <ShipsScreen alone="detail" />;
}
