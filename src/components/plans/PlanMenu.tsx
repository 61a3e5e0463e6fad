import { gameTextOf } from '@/features/planImport/gameText';
import type { Plan } from '@/features/plans/plan';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { useDeletePlan, useRenamePlan } from '@/hooks/plans';
import { t } from '@/i18n';
import { ExportSheet } from '../planImport/ExportSheet';
import { copyText } from '../shell/copyText';
import { ConfirmDialog, IconButton, useDisclosure } from '../ui';
import { MenuSheet } from './MenuSheet';
import { PlanNameDialog } from './PlanNameDialog';

interface PlanMenuProps {
  plan: Plan;
  catalogue: SkillCatalogue;
  onDeleted(): void;
}

export function PlanMenu({ plan, catalogue, onDeleted }: PlanMenuProps) {
  const [menu, openMenu] = useDisclosure();
  const [nameDialog, askName] = useDisclosure();
  const [deleteDialog, askToDelete] = useDisclosure();
  const [exportSheet, askWhichPart] = useDisclosure();
  const renamePlan = useRenamePlan();
  const deletePlan = useDeletePlan();
  const parts = gameTextOf(plan.steps, catalogue);

  function copyForGame() {
    if (parts.length > 1) askWhichPart();
    else if (parts[0]) void copyText(parts[0].text, t('planImport.export.copied'));
  }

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
          {
            icon: 'content-copy',
            label: t('planImport.export.action'),
            obstacle: parts.length === 0 ? t('plans.noSkills') : undefined,
            onPress: copyForGame,
          },
          { icon: 'pencil-outline', label: t('plans.rename'), onPress: askName },
          {
            icon: 'trash-can-outline',
            label: t('plans.delete.action'),
            onPress: askToDelete,
            isDestructive: true,
          },
        ]}
      />
      <ExportSheet {...exportSheet} parts={parts} catalogue={catalogue} />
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
