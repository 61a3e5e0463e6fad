import { PlansScreen } from '@/components/plans/PlansScreen';

export default function Plan() {
  return <PlansScreen alone="detail" />;
}
