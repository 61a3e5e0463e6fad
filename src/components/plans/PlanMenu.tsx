import type { Plan } from '@/features/plans/plan';
import { useDeletePlan, useRenamePlan } from '@/hooks/plans';
import { t } from '@/i18n';
import { ConfirmDialog, IconButton, useDisclosure } from '../ui';
import { MenuSheet } from './MenuSheet';
import { PlanNameDialog } from './PlanNameDialog';

export function PlanMenu({ plan, onDeleted }: { plan: Plan; onDeleted(): void }) {
  const [menu, openMenu] = useDisclosure();
  const [nameDialog, askName] = useDisclosure();
  const [deleteDialog, askToDelete] = useDisclosure();
  const renamePlan = useRenamePlan();
  const deletePlan = useDeletePlan();
  return (
    <>
      <IconButton
        variant="bare"
        icon="dots-vertical"
        label={t('plans.options')}
        onPress={openMenu}
      />
      <MenuSheet
        {...menu}
        title={plan.name}
        items={[
          { icon: 'pencil-outline', label: t('plans.rename'), onPress: askName },
          {
            icon: 'trash-can-outline',
            label: t('plans.delete.action'),
            onPress: askToDelete,
            isDestructive: true,
          },
        ]}
      />
      <PlanNameDialog
        {...nameDialog}
        name={plan.name}
        onSubmit={(name) => renamePlan(plan.id, name)}
      />
      <ConfirmDialog
        {...deleteDialog}
        isDestructive
        title={t('plans.delete.title', { name: plan.name })}
        message={t('plans.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => deletePlan(plan.id, onDeleted)}
      />
    </>
  );
}
