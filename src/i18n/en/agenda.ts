export const agenda = {
  waiting: 'Waiting for you',
  toLogIn: { one: '1 to log in', other: '%{count} to log in' },
  waitingCount: { one: '1 thing waiting', other: '%{count} things waiting' },
  corporation: 'Corporation',
  until: 'to %{time}',
  kinds: {
    training: 'Skill training',
    jobs: 'Industry jobs',
    extractors: 'Extractors',
    orders: 'Market orders',
    contracts: 'Contracts',
  },
  coming: {
    queue: { one: 'Skill queue ends', other: '%{number} skill queues end' },
    job: { one: 'Job finishes', other: '%{number} jobs finish' },
    extractor: { one: 'Extractor stops', other: '%{number} extractors stop' },
    sellOrder: { one: 'Sell order expires', other: '%{number} sell orders expire' },
    buyOrder: { one: 'Buy order expires', other: '%{number} buy orders expire' },
    contract: { one: 'Contract expires', other: '%{number} contracts expire' },
    delivery: { one: 'Courier delivery due', other: '%{number} courier deliveries due' },
  },
  passed: {
    queue: { one: 'Skill queue ended', other: '%{number} skill queues ended' },
    job: { one: '1 job ready', other: '%{number} jobs ready' },
    extractor: { one: '1 extractor stopped', other: '%{number} extractors stopped' },
    sellOrder: { one: 'Sell order expired', other: '%{number} sell orders expired' },
    buyOrder: { one: 'Buy order expired', other: '%{number} buy orders expired' },
    contract: { one: 'Contract expired', other: '%{number} contracts expired' },
    delivery: { one: 'Courier delivery overdue', other: '%{number} courier deliveries overdue' },
  },
  training: {
    idle: 'Training has stopped',
    lapsed: 'Training has lapsed',
    paused: 'Training is paused',
    nobody: 'Nobody on this account is training',
    unusedSlot: 'A training slot is unused',
    queued: { one: '1 skill in the queue', other: '%{count} skills in the queue' },
    emptyQueue: 'The skill queue is empty',
    missed: 'About %{points} missed',
  },
  nobodyWaits: {
    title: 'Nobody needs you',
    message: 'No stopped training, ready jobs or idle extractors.',
  },
  nothingComing: {
    title: 'Nothing coming up',
    message:
      'Queue ends, jobs, extractors, orders and contracts appear here by the day they fall due.',
  },
  notNow: 'Not now',
  suggestions: {
    notifications: {
      title: 'Hear of these on time',
      message: 'Muster can notify you, even when it is closed or offline.',
      action: 'Notify me',
    },
    accounts: {
      title: 'Do these share accounts?',
      message: 'Group them, and an idle alt raises no alert while its account is training.',
      action: 'Group into accounts',
    },
  },
};
