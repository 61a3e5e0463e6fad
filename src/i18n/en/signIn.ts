export const signIn = {
  added: '%{name} joined the roster',
  renewed: '%{name} is signed in again',
  alreadyListed: '%{name} is already on the roster',
  alreadyListedMessage: 'Its sign-in was renewed, and its history is kept.',
  lostCorporation:
    'That sign-in left out the corporation that %{name} directs. Re-authorise to keep it syncing.',
  someoneElse: 'You signed in as %{name}, so %{wanted} still needs to be re-authorised.',
  addAnother: 'Add another',
  useAnotherAccount: 'Use another account',
  accountHint: {
    privateWindow: 'Asks you to log in afresh, in a private window.',
    sharedWindow: 'If the game’s page still shows this account, log out there to reach another.',
  },
  progress: {
    label: 'Sync progress: %{percent}',
    essentials: 'Fetching skills, queue and wallet…',
    rest: 'Fetching the rest. You need not wait.',
    done: 'Up to date',
    partly: 'Some of it has not synced yet. Muster will try again.',
    waiting: 'It will sync once the game can be reached.',
  },
  faults: {
    noClientId: {
      title: 'This build cannot sign in',
      message:
        'It was made without an EVE Online client id. Whoever builds Muster needs to register it at developers.eveonline.com and build again with that id.',
    },
    wrongClientId: {
      title: 'This build cannot sign in',
      message:
        'The game does not recognise this build’s client id. Update Muster, or tell whoever built it.',
    },
    browser: {
      title: 'The sign-in page did not open',
      message: 'Check that this device has a web browser and that nothing blocks it.',
    },
    stateMismatch: {
      title: 'That sign-in was not used',
      message: 'The answer did not belong to the latest sign-in that Muster started.',
    },
    refused: {
      title: 'The game refused the sign-in',
      message: 'The page may have been open for too long. Nothing was saved.',
    },
    unreachable: {
      title: 'The game could not be reached',
      message: 'Check your connection. The game’s sign-in service may also be down.',
    },
    rosterFull: {
      title: 'The roster is full',
      message: 'Muster holds up to %{limit} characters. Remove one to make room for another.',
    },
    storage: {
      title: 'The sign-in could not be saved',
      message: 'Check that this device has free space.',
    },
  },
};
