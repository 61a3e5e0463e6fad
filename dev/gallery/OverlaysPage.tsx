import { useState } from 'react';
import {
  Avatar,
  Button,
  ChoiceSheet,
  ConfirmDialog,
  HStack,
  Picker,
  PromptDialog,
  ScrollPage,
  showToast,
  useDisclosure,
} from '@/components/ui';
import { FLEET } from './samples';

const SORTS = ['Name', 'Skill points', 'Wallet', 'Training end'].map((label) => ({
  value: label,
  label,
}));
const OWNERS = FLEET.map((name) => ({
  value: name,
  label: name,
  leading: <Avatar name={name} />,
}));

export function OverlaysPage() {
  const [sortSheet, openSort] = useDisclosure();
  const [ownerSheet, openOwners] = useDisclosure();
  const [confirmation, openConfirmation] = useDisclosure();
  const [prompt, openPrompt] = useDisclosure();
  const [sort, setSort] = useState('Name');
  const [owners, setOwners] = useState<string[]>([]);
  const [active, setActive] = useState('Sable Orrin');
  return (
    <ScrollPage>
      <HStack justify="flex-end">
        <Picker
          opensAtRight
          label="Active character"
          options={OWNERS}
          value={active}
          onChange={setActive}>
          <Avatar isActive name={active} />
        </Picker>
      </HStack>
      <Button label={`Sort by ${sort}`} onPress={openSort} />
      <Button label={`Owners: ${owners.length}`} onPress={openOwners} />
      <Button label="Confirm" onPress={openConfirmation} />
      <Button label="Prompt that fails to save" onPress={openPrompt} />

      <ChoiceSheet {...sortSheet} title="Sort by" options={SORTS} value={sort} onChange={setSort} />
      <ChoiceSheet
        {...ownerSheet}
        isMultiple
        title="Owners"
        options={OWNERS}
        value={owners}
        onChange={setOwners}
      />
      <ConfirmDialog
        {...confirmation}
        isDestructive
        title="Remove Bram Teller?"
        message="Their data is deleted from this device."
        confirmLabel="Remove"
        onConfirm={() => showToast('Bram Teller removed')}
      />
      <PromptDialog
        {...prompt}
        title="New plan"
        label="Plan name"
        validate={(name) => (name ? null : 'Give the plan a name.')}
        onSubmit={() => Promise.reject(new Error('The disk is full'))}
      />
    </ScrollPage>
  );
}
