export const WHOLE_JOURNAL = { ownerIds: null, division: null, search: '', flow: null, kinds: [] };

export const ALL_TRANSACTIONS = { ownerIds: null, division: null, search: '', side: null };
