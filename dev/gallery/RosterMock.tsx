import { useState } from 'react';
import {
  AppText,
  Avatar,
  Card,
  FigureStrip,
  GroupedList,
  HStack,
  IconButton,
  Meter,
  NoMatches,
  Pill,
  SearchField,
  showToast,
  VStack,
} from '@/components/ui';
import { formatCompact, formatCompactSp, formatSpan } from '@/features/format';
import { FLEET, type SamplePilot } from './samples';

export function RosterMock() {
  const [search, setSearch] = useState('');
  const [active, setActive] = useState(FLEET[0]);
  const rows = FLEET.filter(({ name }) => name.toLowerCase().includes(search.toLowerCase()));
  return (
    <GroupedList
      look="separate"
      sections={[{ key: 'roster', rows }]}
      keyOf={({ name }) => name}
      renderRow={(pilot) => (
        <PilotCard pilot={pilot} isActive={pilot === active} onPress={() => setActive(pilot)} />
      )}
      empty={<NoMatches />}
      header={
        <>
          <FigureStrip
            figures={[
              { label: 'Wealth', value: '142.7B', tone: 'isk' },
              { label: 'Skill points', value: '231.4M' },
              { label: 'Training', value: '80 of 100' },
            ]}
          />
          <HStack>
            <SearchField
              fills
              value={search}
              onChangeText={setSearch}
              placeholder="Find a character"
            />
            <IconButton icon="sort" label="Sort" onPress={() => showToast('Sort')} />
            <IconButton icon="plus" label="Add" onPress={() => showToast('Add')} />
          </HStack>
        </>
      }
    />
  );
}

function PilotCard({
  pilot,
  isActive,
  onPress,
}: {
  pilot: SamplePilot;
  isActive: boolean;
  onPress: () => void;
}) {
  return (
    <Card variant={isActive ? 'selected' : 'plain'} onPress={onPress}>
      <HStack gap="md">
        <Avatar
          name={pilot.name}
          size="md"
          isActive={isActive}
          badge={{ count: pilot.alerts, label: `Alerts: ${pilot.alerts}` }}
        />
        <VStack fills gap="xs">
          <HStack>
            <VStack fills>
              <AppText variant="name" numberOfLines={1}>
                {pilot.name}
              </AppText>
            </VStack>
            <AppText variant="detail" tone="soft">
              {formatCompactSp(pilot.sp)}
            </AppText>
            <AppText variant="strong" tone="isk">
              {formatCompact(pilot.wallet)}
            </AppText>
          </HStack>
          {pilot.skill ? (
            <>
              <HStack justify="space-between">
                <AppText variant="detail" tone="soft">
                  {pilot.skill}
                </AppText>
                <AppText variant="detail" tone="soft">
                  {formatSpan(pilot.left)}
                </AppText>
              </HStack>
              <Meter value={pilot.progress} />
            </>
          ) : (
            <HStack>
              <Pill tone="bad" icon="alert-circle" label="Lapsed" />
              <AppText variant="detail" tone="soft">
                for 1d 6h
              </AppText>
            </HStack>
          )}
        </VStack>
      </HStack>
    </Card>
  );
}
