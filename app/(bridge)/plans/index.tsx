import { PlansScreen } from '@/components/plans/PlansScreen';

export default function Plans() {
  return <PlansScreen alone="list" />;
}
