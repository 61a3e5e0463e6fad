import { useState } from 'react';
import {
  Button,
  ChipRow,
  FilterChip,
  HStack,
  IconButton,
  ListRow,
  Picker,
  RowGroup,
  ScrollPage,
  Segmented,
  showToast,
  Stepper,
  SwitchRow,
  TextField,
} from '@/components/ui';

const VIEWS = ['All', 'Can fly', 'Cannot fly'].map((label) => ({ value: label, label }));
const INTERVALS = [15, 30, 60].map((value) => ({ value, label: `${value} minutes` }));
const press = () => showToast('Pressed');

export function ControlsPage() {
  const [view, setView] = useState('All');
  const [isOn, setIsOn] = useState(true);
  const [slots, setSlots] = useState(1);
  const [minutes, setMinutes] = useState(30);
  const [text, setText] = useState('');
  return (
    <ScrollPage>
      <HStack wraps>
        <Button fills variant="primary" label="Primary" onPress={press} />
        <Button fills icon="content-copy" label="Secondary" onPress={press} />
        <Button fills variant="destructive" label="Destructive" onPress={press} />
        <Button fills isBusy label="Busy" onPress={press} />
        <Button isDisabled label="Disabled" onPress={press} />
        <Button variant="quiet" label="Quiet" onPress={press} />
        <IconButton icon="refresh" label="Refresh" onPress={press} />
        <IconButton variant="bare" icon="menu" label="Menu" onPress={press} />
      </HStack>
      <Segmented label="Ships" options={VIEWS} value={view} onChange={setView} />
      <ChipRow>
        <FilterChip
          opensSheet
          icon="account-group"
          label="Everyone"
          isActive={false}
          onPress={press}
        />
        <FilterChip label="Owned" isActive={isOn} onPress={() => setIsOn(!isOn)} />
        <FilterChip label="Nearest first" isActive={!isOn} onPress={() => setIsOn(!isOn)} />
      </ChipRow>
      <RowGroup label="Settings" note="The phone treats the interval as a minimum.">
        <SwitchRow
          title="Skill queues"
          subtitle="Before a queue runs out"
          value={isOn}
          onChange={setIsOn}
        />
        <SwitchRow title="Industry jobs" value={!isOn} onChange={(value) => setIsOn(!value)} />
        <ListRow
          title="Training slots"
          controls={
            <Stepper label="training slots" value={slots} min={1} max={3} onChange={setSlots} />
          }
        />
        <Picker
          label="Refresh interval"
          options={INTERVALS}
          value={minutes}
          onChange={setMinutes}
        />
      </RowGroup>
      <TextField
        label="Plan name"
        value={text}
        onChangeText={setText}
        error={text ? null : 'Give the plan a name.'}
      />
      <TextField
        multiline
        label="Plan or fitting"
        placeholder="Paste here"
        hint="One skill to a line."
        value={text}
        onChangeText={setText}
      />
    </ScrollPage>
  );
}
