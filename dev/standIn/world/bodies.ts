/** Reply bodies as ESI sends them. Optional fields are left out, never null. */

export interface Skill {
  skill_id: number;
  trained_skill_level: number;
  active_skill_level: number;
  skillpoints_in_skill: number;
}

export interface Skills {
  skills: Skill[];
  total_sp: number;
  unallocated_sp?: number;
}

export interface QueueEntry {
  queue_position: number;
  skill_id: number;
  finished_level: number;
  start_date?: string;
  finish_date?: string;
  level_start_sp?: number;
  level_end_sp?: number;
  training_start_sp?: number;
}

export interface Attributes {
  charisma: number;
  intelligence: number;
  memory: number;
  perception: number;
  willpower: number;
  bonus_remaps?: number;
  last_remap_date?: string;
  accrued_remap_cooldown_date?: string;
}

export interface CloneLocation {
  location_id: number;
  location_type: 'station' | 'structure';
}

export interface JumpClone extends CloneLocation {
  jump_clone_id: number;
  implants: number[];
  name?: string;
}

export interface Clones {
  jump_clones: JumpClone[];
  home_location?: CloneLocation;
  last_clone_jump_date?: string;
  last_station_change_date?: string;
}

export interface Location {
  solar_system_id: number;
  station_id?: number;
  structure_id?: number;
}

export interface Ship {
  ship_item_id: number;
  ship_type_id: number;
  ship_name: string;
}

export interface Colony {
  planet_id: number;
  planet_type: string;
  solar_system_id: number;
  owner_id: number;
  upgrade_level: number;
  num_pins: number;
  last_update: string;
}

export interface Pin {
  pin_id: number;
  type_id: number;
  latitude: number;
  longitude: number;
  contents?: { type_id: number; amount: number }[];
  install_time?: string;
  expiry_time?: string;
  last_cycle_start?: string;
  schematic_id?: number;
  factory_details?: { schematic_id: number };
  extractor_details?: {
    heads: { head_id: number; latitude: number; longitude: number }[];
    cycle_time?: number;
    head_radius?: number;
    product_type_id?: number;
    qty_per_cycle?: number;
  };
}

export interface ColonyLayout {
  pins: Pin[];
  links: { source_pin_id: number; destination_pin_id: number; link_level: number }[];
  routes: {
    route_id: number;
    source_pin_id: number;
    destination_pin_id: number;
    content_type_id: number;
    quantity: number;
    waypoints?: number[];
  }[];
}

export interface KillmailItem {
  item_type_id: number;
  flag: number;
  singleton: number;
  quantity_destroyed?: number;
  quantity_dropped?: number;
  items?: KillmailItem[];
}

interface Combatant {
  character_id?: number;
  corporation_id?: number;
  alliance_id?: number;
  faction_id?: number;
}

export interface Victim extends Combatant {
  ship_type_id: number;
  damage_taken: number;
  items?: KillmailItem[];
  position?: { x: number; y: number; z: number };
}

export interface Attacker extends Combatant {
  damage_done: number;
  final_blow: boolean;
  security_status: number;
  ship_type_id?: number;
  weapon_type_id?: number;
}

export interface KillmailDetail {
  killmail_id: number;
  killmail_time: string;
  solar_system_id: number;
  victim: Victim;
  attackers: Attacker[];
}
