export const orders = {
  title: 'Orders',
  sections: { open: 'Market orders', history: 'Order history' },
  tile: { open: '%{total} open', onSale: '%{value} on sale', inEscrow: '%{value} in escrow' },
  onSale: 'On sale',
  inEscrow: 'In escrow',
  slotsUsed: 'Slots used',
  partOf: '%{part} of %{total}',
  freeSlots: '%{free} free',
  full: 'Full',
  view: 'Which orders',
  views: { selling: 'Selling', buying: 'Buying', history: 'History', slots: 'Slots' },
  search: 'Item or place',
  count: { one: '1 order', other: '%{total} orders' },
  byCharacter: 'By character',
  sold: '%{part} of %{total} sold at %{price}',
  bought: '%{part} of %{total} bought at %{price}',
  timeLeft: '%{span} left',
  states: { open: 'Open', filled: 'Filled', expired: 'Expired', cancelled: 'Cancelled' },
  empty: {
    selling: {
      title: 'Nothing on sale',
      message: 'Sell orders placed in the game appear here within 20 minutes.',
    },
    buying: {
      title: 'No buy orders',
      message: 'Buy orders placed in the game appear here within 20 minutes.',
    },
    history: {
      title: 'No past orders',
      message: 'Orders that were filled, expired or cancelled in the last 90 days appear here.',
    },
    slots: {
      title: 'No slots here',
      message: 'A corporation’s orders take the slots of the characters who place them.',
    },
  },
};
