import {
  Avatar,
  GroupedList,
  ListRow,
  showToast,
  type ListRowProps,
  type ListSection,
} from '@/components/ui';

const pilotRow = (name: string, account: string) => (
  <ListRow
    hasChevron
    leading={<Avatar name={name} />}
    title={name}
    subtitle={`Account: ${account}`}
    onPress={() => showToast(name)}
  />
);

const SECTIONS: ListSection<ListRowProps & { title: string }>[] = [
  {
    key: 'noor',
    label: 'Waiting for you',
    tone: 'attention',
    variant: 'attention',
    lead: pilotRow('Noor Halcyon', 'Industry'),
    rows: [
      {
        icon: 'earth',
        iconTone: 'attention',
        title: '5 extractors stopped',
        subtitle: 'Osmon IV, Osmon VI and 1 more',
        value: '3h ago',
      },
      {
        icon: 'factory',
        iconTone: 'good',
        title: '6 jobs ready',
        subtitle: 'Hobgoblin II ×120 and 5 more',
        value: '40 min ago',
      },
    ],
  },
  {
    key: 'bram',
    variant: 'attention',
    lead: pilotRow('Bram Teller', 'Capitals'),
    rows: [
      {
        icon: 'school',
        iconTone: 'bad',
        title: 'Nobody on this account is training',
        subtitle: 'About 81,000 SP missed',
        value: '1d 6h',
      },
    ],
  },
  {
    key: 'today',
    label: 'Today',
    rows: [
      { icon: 'school', title: 'Skill queue ends', subtitle: 'Noor Halcyon', value: '17:12' },
      { icon: 'file-sign', title: 'Contract expires', subtitle: 'Ines Corvane', value: '21:30' },
    ],
  },
  {
    key: 'tomorrow',
    label: 'Tomorrow',
    rows: [{ icon: 'earth', title: '12 extractors stop', subtitle: 'Sable Orrin', value: '08:05' }],
  },
];

export function AgendaMock() {
  return (
    <GroupedList
      sections={SECTIONS}
      keyOf={({ title }) => title}
      renderRow={(row) => <ListRow {...row} />}
    />
  );
}
