import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { suggestedName } from '@/features/planImport/draft';
import { MOST_MEGABYTES } from '@/features/planImport/reading';
import { planNameProblem } from '@/features/plans/plan';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { useDraft, useImportSource } from '@/hooks/planImport';
import { useCreatePlan } from '@/hooks/plans';
import { useActiveCharacter, useRoster } from '@/hooks/roster';
import { t } from '@/i18n';
import { toastFailure } from '../shell';
import { ActionBar, Button, Notice, RefreshContext, ScrollPage, TextField, useLayout } from '../ui';
import { SideBySide } from '../ui/SideBySide';
import { DraftPreview } from './DraftPreview';
import { SourceField } from './SourceField';

export function ImportForm({ catalogue }: { catalogue: SkillCatalogue }) {
  const { isSplit } = useLayout();
  const source = useImportSource();
  const { draft, refusal, isOutdated } = useDraft(source.content, catalogue);
  const [typedName, setTypedName] = useState<string>();
  const [active] = useActiveCharacter();
  const view = useRoster().length > 1 ? 'ready' : 'skills';
  const createPlan = useCreatePlan();

  const steps = draft?.steps ?? [];
  const name = typedName ?? (draft ? suggestedName(draft, source.fileName) : '');
  const nameProblem = planNameProblem(name);
  const isFruitless = draft?.steps.length === 0 && !isOutdated && source.fileName !== undefined;

  const saving = useMutation({
    mutationFn: () => createPlan({ name, steps, characterId: active?.id ?? null }),
    onError: toastFailure,
    onSuccess(id) {
      router.replace({ pathname: '/plans/[id]', params: { id, view } });
      if (source.fileName === undefined) source.setText('');
    },
  });

  const fields = (
    <>
      <SourceField source={source} />
      {refusal && (
        <Notice
          tone="bad"
          message={t(`planImport.refusals.${refusal}`, { megabytes: MOST_MEGABYTES })}
          testID="import-refusal"
        />
      )}
      {isFruitless && <Notice tone="attention" message={t('planImport.nothingFound')} />}
      {steps.length > 0 && (
        <TextField
          label={t('plans.name.label')}
          value={name}
          onChangeText={setTypedName}
          error={nameProblem}
          returnKeyType="done"
        />
      )}
    </>
  );

  const preview = <DraftPreview draft={draft} catalogue={catalogue} header={!isSplit && fields} />;

  return (
    <RefreshContext value={null}>
      {isSplit ? <SideBySide left={<ScrollPage>{fields}</ScrollPage>} right={preview} /> : preview}
      <ActionBar>
        <Button
          variant="primary"
          icon="check"
          label={t('planImport.save')}
          isDisabled={steps.length === 0 || isOutdated || nameProblem !== undefined}
          isBusy={saving.isPending}
          onPress={() => saving.mutate()}
        />
      </ActionBar>
    </RefreshContext>
  );
}
