export const mining = {
  title: 'Mining',
  section: 'Mining ledger',
  periods: { week: 'Last 7 days', month: 'Last 30 days', all: 'All time' },
  period: 'Period',
  value: 'Value',
  volume: 'Volume',
  quantity: 'Units',
  units: { one: '1 unit', other: '%{total} units' },
  chart: { value: 'ISK at today’s prices', volume: 'Volume in m³' },
  grouping: 'Totals by',
  groupings: { ore: 'Ore', character: 'Character', system: 'System' },
  noPrice: 'No price',
  empty: {
    title: 'Nothing mined',
    inPeriod: 'Nothing mined in this period',
    message: 'Ore, ice and gas mined in the game appear here, and are kept beyond its 30 days.',
  },
};
