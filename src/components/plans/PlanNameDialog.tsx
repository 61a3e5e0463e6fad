import { planNameProblem } from '@/features/plans/plan';
import { t } from '@/i18n';
import { PromptDialog } from '../ui';

interface PlanNameDialogProps {
  isOpen: boolean;
  onClose(): void;
  /** Absent for a new plan. */
  name?: string;
  onSubmit(name: string): Promise<unknown>;
}

export function PlanNameDialog({ name, ...dialog }: PlanNameDialogProps) {
  return (
    <PromptDialog
      {...dialog}
      title={t(name ? 'plans.rename' : 'plans.create')}
      submitLabel={t(name ? 'common.rename' : 'plans.createConfirm')}
      label={t('plans.name.label')}
      placeholder={t('plans.name.example')}
      initialValue={name}
      validate={planNameProblem}
    />
  );
}
