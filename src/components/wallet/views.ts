export const WALLET_VIEWS = ['journal', 'transactions', 'sources', 'balances'] as const;

export type WalletView = (typeof WALLET_VIEWS)[number];
