import { router } from 'expo-router';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useRoster } from '@/hooks/roster';
import { PlanList } from './PlanList';

export function PlansTab() {
  const { ownerIds } = useOwnerScope();
  const viewer = useRoster().find(({ id }) => ownerIds?.includes(id));
  return (
    <PlanList
      viewer={viewer}
      onOpen={(id) => router.push({ pathname: '/plans/[id]', params: { id, viewer: viewer?.id } })}
    />
  );
}
