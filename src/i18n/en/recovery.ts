export const recovery = {
  unopened: {
    title: 'Muster cannot open its data',
    message:
      'Nothing has been deleted. Check that this device has free storage, or restart it, and then try again.',
  },
  newer: {
    title: 'This data needs a newer Muster',
    message:
      'A newer version of Muster saved the data on this device. Update the app, and everything will be as you left it.',
  },
  crashed: {
    title: 'Muster has hit a fault',
    message: 'Nothing has been deleted. Try again, or close Muster and open it afresh.',
  },
  screen: {
    title: 'This screen has hit a fault',
    message:
      'Your data is safe, and the rest of Muster still works. If it keeps happening, clear the cache in Settings.',
    openSettings: 'Open Settings',
  },
  erase: {
    offer: 'Erase and start afresh',
    title: 'Erase Muster’s data?',
    message:
      'Your roster, plans and history will be deleted from this device for good. Afterwards you can sign in again, or restore a backup.',
    confirm: 'Erase',
  },
};
