import type { Flag } from './columns';

export interface OrderTables {
  /** Each owner's lists as the game gave them, so an order can be here several times. */
  marketOrders: {
    ownerId: number;
    isClosed: Flag;
    orderId: number;
    isCorporationList: Flag;
    /** In its issuer's list, but with the corporation's goods or ISK. */
    isForCorporation: Flag;
    typeId: number;
    isBuy: Flag;
    price: number;
    volumeRemain: number;
    volumeTotal: number;
    escrow: number;
    placeId: number;
    issuedAt: number;
    endsAt: number;
    isCancelled: Flag;
  };
}
