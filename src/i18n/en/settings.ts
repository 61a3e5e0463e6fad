export const settings = {
  subtitle: 'Your data stays on this device',
  accounts: {
    label: 'Alerts',
    title: 'Accounts and muting',
    hint: 'Keep resting alts from raising alerts',
  },
  refresh: {
    label: 'Refreshing',
    interval: 'Refresh interval',
    minutes: '%{minutes} minutes',
    note: 'While Muster is closed, the interval is a minimum: your device picks the moment, and may wait much longer. Notifications are set ahead, so they do not wait for it.',
    killboard: 'Older killmails',
    killboardHint: 'From zKillboard, which learns which characters you look up',
  },
  storage: 'Storage',
  clearCache: {
    label: 'Clear cache',
    hint: 'Your roster, plans and history stay',
    title: 'Clear the cache?',
    message:
      'Skills, assets, jobs, killmails and pictures are deleted, then fetched again. Your roster, plans, accounts, and your wealth, wallet and mining history all stay.',
    offline: '%{message} You are offline, so most screens will be empty until you reconnect.',
    done: 'Cache cleared',
  },
  removeAll: {
    label: 'Remove all data',
    hint: 'Leaves Muster as it was installed',
    title: 'Remove all data?',
    message:
      'Every character is signed out, and your plans, accounts, history and settings are deleted from this device. Only a backup can bring them back. Nothing changes in the game.',
    confirm: 'Remove all',
    done: 'All data removed',
  },
  privacy: {
    label: 'What leaves this device',
    note: 'Muster has no server, no account and no analytics.',
    game: 'To the game',
    gameHint: 'Your sign-ins, and requests for your characters’ data and pictures',
    killboard: 'To zKillboard',
    killboardOn: 'Which characters to list older killmails for',
    killboardOff: 'Nothing, while older killmails are switched off',
    files: 'To wherever you send them',
    filesHint: 'Backups, exports and what you copy',
  },
  about: {
    label: 'About',
    version: 'Version',
    gameData: 'Game data',
    trademark:
      '© 2014 CCP hf. All rights reserved. “EVE”, “EVE Online”, “CCP”, and all related logos and images are trademarks or registered trademarks of CCP hf. Muster is not made or endorsed by CCP hf., now Fenris Creations.',
  },
};
