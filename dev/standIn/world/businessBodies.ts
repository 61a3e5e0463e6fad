/** The bodies that characters and corporations share, as ESI sends them. */

export interface JournalEntry {
  id: number;
  date: string;
  ref_type: string;
  description: string;
  amount?: number;
  balance?: number;
  first_party_id?: number;
  second_party_id?: number;
  context_id?: number;
  context_id_type?: string;
  reason?: string;
  tax?: number;
  tax_receiver_id?: number;
}

export interface CorporationTransaction {
  transaction_id: number;
  date: string;
  type_id: number;
  quantity: number;
  unit_price: number;
  is_buy: boolean;
  client_id: number;
  location_id: number;
  journal_ref_id: number;
}

export interface Transaction extends CorporationTransaction {
  is_personal: boolean;
}

export interface Asset {
  item_id: number;
  type_id: number;
  quantity: number;
  is_singleton: boolean;
  is_blueprint_copy?: boolean;
  location_id: number;
  location_flag: string;
  location_type: 'station' | 'solar_system' | 'item' | 'other';
}

export interface OrderBase {
  order_id: number;
  type_id: number;
  price: number;
  volume_total: number;
  volume_remain: number;
  issued: string;
  duration: number;
  location_id: number;
  region_id: number;
  range: string;
  is_buy_order?: boolean;
  escrow?: number;
  min_volume?: number;
}

export interface Order extends OrderBase {
  is_corporation: boolean;
}

export interface CorporationOrder extends OrderBase {
  issued_by: number;
  wallet_division: number;
}

export type Closed<T extends OrderBase> = T & { state: 'cancelled' | 'expired' };

export interface Contract {
  contract_id: number;
  type: string;
  status: string;
  availability: string;
  issuer_id: number;
  issuer_corporation_id: number;
  /** 0 for none. */
  assignee_id: number;
  /** 0 for none. */
  acceptor_id: number;
  for_corporation: boolean;
  date_issued: string;
  date_expired: string;
  date_accepted?: string;
  date_completed?: string;
  days_to_complete?: number;
  start_location_id?: number;
  end_location_id?: number;
  title?: string;
  price?: number;
  reward?: number;
  collateral?: number;
  buyout?: number;
  volume?: number;
}

export interface ContractItem {
  record_id: number;
  type_id: number;
  quantity: number;
  is_included: boolean;
  is_singleton: boolean;
  raw_quantity?: number;
}

export interface JobBase {
  job_id: number;
  activity_id: number;
  status: string;
  installer_id: number;
  facility_id: number;
  blueprint_id: number;
  blueprint_type_id: number;
  blueprint_location_id: number;
  output_location_id: number;
  runs: number;
  duration: number;
  start_date: string;
  end_date: string;
  product_type_id?: number;
  cost?: number;
  licensed_runs?: number;
  probability?: number;
  successful_runs?: number;
  pause_date?: string;
  completed_date?: string;
  completed_character_id?: number;
}

export interface Job extends JobBase {
  station_id: number;
}

export interface CorporationJob extends JobBase {
  location_id: number;
}

export interface MiningEntry {
  /** A day, with no time. */
  date: string;
  solar_system_id: number;
  type_id: number;
  quantity: number;
}

export interface Price {
  type_id: number;
  average_price?: number;
  adjusted_price?: number;
}

export interface Divisions {
  hangar?: { division?: number; name?: string }[];
  wallet?: { division?: number; name?: string }[];
}
