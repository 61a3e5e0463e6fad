import { sum } from 'es-toolkit';
import { Timeline } from '@/components/charts';
import { AppText, FigureStrip, LevelPips, ListRow, RowGroup, ScrollPage } from '@/components/ui';
import { formatDateTime, formatSkillLevel, formatSpan, formatSpRate } from '@/features/format';
import { NOW, QUEUE } from './samples';

const SPANS = QUEUE.map(({ span }) => span);

export function QueueMock() {
  return (
    <ScrollPage>
      <FigureStrip
        figures={[
          { label: 'Rate', value: formatSpRate(2700) },
          { label: 'Queue', value: `${QUEUE.length} skills` },
          { label: 'Ends in', value: formatSpan(sum(SPANS)) },
        ]}
      />
      <Timeline label="Skill queue" spans={SPANS} />
      <RowGroup>
        {QUEUE.map(({ skill, level, span }, index) => (
          <ListRow
            key={skill}
            leading={<AppText tone="muted">{index + 1}</AppText>}
            title={formatSkillLevel(skill, level)}
            subtitle={`Ends ${formatDateTime(NOW + sum(SPANS.slice(0, index + 1)), NOW)}`}
            trailing={<LevelPips held={level - 1} training={level} />}
            value={formatSpan(span)}
          />
        ))}
      </RowGroup>
    </ScrollPage>
  );
}
