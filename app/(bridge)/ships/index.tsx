import { ShipsScreen } from '@/components/ships/ShipsScreen';

export default function Ships() {
  return <ShipsScreen alone="list" />;
}
