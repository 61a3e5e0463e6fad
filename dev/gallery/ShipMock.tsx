import {
  ActionBar,
  Avatar,
  Button,
  LevelPips,
  ListRow,
  Pill,
  RowGroup,
  ScrollPage,
  Showcase,
  showToast,
} from '@/components/ui';
import { formatLevel, joinFacts } from '@/features/format';

const REQUIREMENTS = [
  { skill: 'Amarr Cruiser', wanted: 5, held: 4, depth: 0 },
  { skill: 'Amarr Destroyer', wanted: 3, held: 4, depth: 1 },
  { skill: 'Logistics Cruisers', wanted: 1, held: 0, depth: 0 },
  { skill: 'Signature Analysis', wanted: 5, held: 5, depth: 1 },
];

export function ShipMock() {
  return (
    <>
      <ScrollPage>
        <Showcase icon="rocket-launch-outline">
          <Pill tone="attention" icon="close" label="Cannot fly" />
          <Pill tone="accent" icon="cube-outline" label="Owned ×2" />
        </Showcase>
        <RowGroup label="Required skills" trailing="19d 13h to train">
          {REQUIREMENTS.map(({ skill, wanted, held, depth }) => {
            const isMissing = held < wanted;
            return (
              <ListRow
                key={skill}
                indent={depth}
                icon={isMissing ? 'close' : 'check'}
                iconTone={isMissing ? 'attention' : 'good'}
                title={skill}
                subtitle={joinFacts(isMissing && 'Missing', `Needs ${formatLevel(wanted)}`)}
                subtitleTone={isMissing ? 'attention' : 'muted'}
                trailing={<LevelPips held={held} wanted={wanted} />}
              />
            );
          })}
        </RowGroup>
        <RowGroup label="Who can fly it">
          <ListRow
            leading={<Avatar name="Bram Teller" />}
            title="Bram Teller"
            trailing={<Pill tone="good" icon="check" label="Can fly" />}
          />
          <ListRow leading={<Avatar name="Ines Corvane" />} title="Ines Corvane" value="in 4d 2h" />
        </RowGroup>
      </ScrollPage>
      <ActionBar>
        <Button
          variant="primary"
          icon="playlist-plus"
          label="Add to plan"
          onPress={() => showToast('Plan created')}
        />
      </ActionBar>
    </>
  );
}
