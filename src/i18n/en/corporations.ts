export const corporations = {
  title: 'Corporations',
  unnamed: 'Unknown corporation',
  members: { one: '1 member', other: '%{members} members' },
  empty: {
    title: 'No corporations yet',
    message:
      'Register a character who holds the Director role. Their corporation’s wallets, assets, orders, contracts and jobs then join your Global Stats.',
  },
  register: 'Register director',
  registered: '%{name} is registered as a director',
  picker: {
    title: 'Choose a director',
    hint: 'The game will ask you to sign in again, to let Muster read the corporation. Pick the same character there.',
    find: 'Find a character',
    director: 'Director',
  },
  everyoneRegistered: 'Every character on your roster is registered already.',
  views: {
    wealth: 'Wealth',
    wallet: 'Wallet',
    assets: 'Assets',
    orders: 'Orders',
    contracts: 'Contracts',
    industry: 'Industry',
  },
  openView: '%{view} of %{corporation}',
  directors: 'Directors',
  stalled: {
    title: 'Not syncing',
    message: 'None of its directors can read it now. Its saved figures stay in your totals.',
  },
  standings: {
    acting: 'Active',
    left: 'Left',
    demoted: 'Demoted',
    signedOut: 'Signed out',
    missingScopes: 'No access',
    refused: 'Refused',
  },
  remedies: {
    left: 'No longer in this corporation. Unlink them, and register another director.',
    demoted: 'No longer a director. Once the role is back, it can take an hour to show.',
    signedOut: 'Their sign-in has expired.',
    missingScopes: 'Their latest sign-in did not include the corporation.',
    refused: 'The game denied them access. Muster checks their role again within the hour.',
  },
  reauthorise: 'Re-authorise',
  unlink: {
    action: 'Unlink',
    named: 'Unlink %{name}',
    title: 'Unlink %{name}?',
    last: '%{name} is the last director of %{corporation}. Its wallets, assets, orders, contracts, jobs and history will be deleted from this device. %{name} stays on your roster.',
    notLast:
      '%{corporation} has another director, so its data is kept. %{name} stays on your roster.',
  },
  notRegistered: '%{name} was not registered',
  obstacles: {
    notDirector:
      '%{name} does not have the Director role, so nothing was saved. A promotion can take an hour to show.',
    unconfirmed:
      'The game has not yet confirmed the role and corporation of %{name}, so nothing was saved. Check your connection and try again. A recent change can take an hour to show.',
    signedOut:
      'The sign-in of %{name} has expired, so their role cannot be checked. Re-authorise them on the Roster first.',
    left: '%{name} has changed corporation. Unlink them from the old one, then register them again.',
    missingScopes:
      'That sign-in did not grant access to the corporation. Try again, and accept everything that it asks for.',
    otherCharacter:
      'You signed in as %{returnedName}, so no corporation was added. Try again, and pick %{name} on the game’s page.',
    stranger:
      'You signed in as %{returnedName}, who is not on your roster, so nothing was saved. Try again, and pick %{name} on the game’s page.',
  },
};
