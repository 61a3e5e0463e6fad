import { NPC } from './parties';

interface Kind {
  refType: string;
  /** Against the wallet's typical entry. Negative for spending. */
  size: number;
  /** Another player when left out. */
  party?: { id: number; name: string };
  describe(owner: string, party: string, system: string): string;
}

export type EntryKind = keyof typeof kinds;

const kinds = {
  bounty: {
    refType: 'bounty_prizes',
    size: 0.8,
    party: NPC.concord,
    describe: (owner, _, system) => `${owner} got bounty prizes for killing pirates in ${system}`,
  },
  escrowPayout: {
    refType: 'ess_escrow_transfer',
    size: 0.5,
    party: NPC.concord,
    describe: (owner) => `Encounter Surveillance System payout to ${owner}`,
  },
  mission: {
    refType: 'agent_mission_reward',
    size: 0.25,
    party: NPC.agent,
    describe: (owner, agent) => `${agent} paid ${owner} a mission reward`,
  },
  dailyGoal: {
    refType: 'daily_goal_payouts',
    size: 0.04,
    party: NPC.sisters,
    describe: () => 'Reward for completing a daily goal',
  },
  insurance: {
    refType: 'insurance',
    size: 0.6,
    party: NPC.commerce,
    describe: (owner) => `Insurance paid to ${owner} for the loss of a ship`,
  },
  courierReward: {
    refType: 'contract_reward',
    size: 1.2,
    describe: (_, issuer) => `Reward for completing a courier contract from ${issuer}`,
  },
  contractFee: {
    refType: 'contract_brokers_fee',
    size: -0.002,
    party: NPC.commerce,
    describe: () => "Broker's fee for a contract",
  },
  brokerFee: {
    refType: 'brokers_fee',
    size: -0.08,
    party: NPC.navy,
    describe: (owner) => `Market order commission to broker authorized by: ${owner}`,
  },
  repair: {
    refType: 'repair_bill',
    size: -0.03,
    party: NPC.navy,
    describe: (owner, station) => `Repair bill between ${owner} and ${station}`,
  },
  cloneJump: {
    refType: 'jump_clone_activation_fee',
    size: -0.06,
    party: NPC.commerce,
    describe: (_, __, system) => `Jump clone activation fee in ${system}`,
  },
  skillBook: {
    refType: 'skill_purchase',
    size: -0.5,
    party: NPC.academy,
    describe: (owner) => `Skill purchased by ${owner}`,
  },
  manufacturing: {
    refType: 'manufacturing',
    size: -0.12,
    party: NPC.commerce,
    describe: (owner, party) => `Manufacturing job fee between ${owner} and ${party}`,
  },
  copying: {
    refType: 'copying',
    size: -0.02,
    party: NPC.commerce,
    describe: (owner, party) => `Blueprint copying job fee between ${owner} and ${party}`,
  },
  jobTax: {
    refType: 'industry_job_tax',
    size: -0.04,
    party: NPC.commerce,
    describe: (_, __, system) => `Industry facility tax in ${system}`,
  },
  reprocessing: {
    refType: 'reprocessing_tax',
    size: -0.04,
    party: NPC.provisions,
    describe: (_, station) => `Fee paid to ${station} for reprocessing`,
  },
  exportTax: {
    refType: 'planetary_export_tax',
    size: -0.08,
    party: NPC.concord,
    describe: (owner, _, system) => `Planetary Export Tax: ${owner} exported from ${system}`,
  },
  importTax: {
    refType: 'planetary_import_tax',
    size: -0.02,
    party: NPC.concord,
    describe: (owner, _, system) => `Planetary Import Tax: ${owner} imported to ${system}`,
  },
  construction: {
    refType: 'planetary_construction',
    size: -0.01,
    party: NPC.commerce,
    describe: (owner, _, system) => `Planetary Construction: ${owner} built in ${system}`,
  },
  memberTax: {
    refType: 'bounty_prizes',
    size: 0.3,
    party: NPC.concord,
    describe: (_, __, system) => `Corporation tax on bounty prizes in ${system}`,
  },
  officeRent: {
    refType: 'office_rental_fee',
    size: -0.4,
    party: NPC.commerce,
    describe: (_, __, system) => `Office rental fee in ${system}`,
  },
} satisfies Record<string, Kind>;

export const ENTRY_KINDS: Record<EntryKind, Kind> = kinds;
