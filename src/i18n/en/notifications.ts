export const notifications = {
  title: 'Notifications',
  note: 'They arrive even with Muster closed or offline. Events close together come as one.',
  digests: 'Several things at once',
  warning: '%{event} %{when}',
  runsOut: {
    title: 'More is falling due',
    body: 'Open Muster to see it, and to keep notifications coming.',
  },
  when: {
    training: 'Before a queue ends, and when it does',
    jobs: 'When a job is ready to deliver',
    extractors: 'When a programme runs out',
    orders: 'When an order expires',
    contracts: 'On expiry, and before a delivery is due',
  },
  queueWarning: 'Warn before a queue ends',
  hours: { one: '1 hour', other: '%{count} hours' },
  unasked: {
    title: 'Not allowed yet',
    message: 'Muster needs your permission before it can notify you.',
    action: 'Allow notifications',
  },
  denied: {
    title: 'Notifications are turned off',
    message:
      'Alerts still show on the Agenda and the Roster. To be notified, open this device’s settings for Muster, choose Notifications and allow them.',
    action: 'Open device settings',
  },
};
