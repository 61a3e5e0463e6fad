export const stats = {
  title: 'Global Stats',
  characters: { one: '1 character', other: '%{count} characters' },
  corporations: { one: '1 corporation', other: '%{count} corporations' },
  wealth: {
    title: 'Wealth',
    history: 'Wealth history',
    total: 'Estimated total',
    wallet: 'Wallet',
    assets: 'Assets',
    inOrders: 'Also in orders',
    byCharacter: 'By character',
    corporations: 'Corporations',
    parts: '%{wallet} wallet · %{assets} assets',
    partlySynced: 'Not fully synced',
    change: { one: '%{amount} in 1 day', other: '%{amount} in %{count} days' },
    noChange: 'No change',
    firstDay: 'This chart gains a point each day that Muster syncs.',
    range: 'Period',
    ranges: { month: '30 days', quarter: '90 days', year: '1 year' },
    estimate:
      'Wallets, plus assets at the market’s average prices. Blueprint copies, market orders and the PLEX vault are not counted.',
    empty: {
      title: 'Nothing to count yet',
      message: 'Wallets and assets appear here once they have synced.',
    },
  },
};
