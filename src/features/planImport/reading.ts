import type { SkillLevel } from '../skills/catalogue';

export interface Line {
  number: number;
  text: string;
}

export type Reason =
  | 'notASkill'
  | 'unknownSkill'
  | 'noLevel'
  | 'levelZero'
  | 'badLevel'
  | 'unknownHull'
  | 'unknownItem'
  | 'outsideFitting'
  | 'pastLastLine';

export interface UnreadLine extends Line {
  reason: Reason;
}

/** XML can have several entries on one line. */
export const unreadKey = ({ number, text }: UnreadLine) => `${number}/${text}`;

/** A published type that a fitting names. */
export interface Item {
  id: number;
  name: string;
  categoryId: number | null;
  requires: readonly SkillLevel[];
}

export type Finding =
  ({ kind: 'skill' } & SkillLevel) | ({ kind: 'item' } & Item) | ({ kind: 'unread' } & UnreadLine);

/** What a reader made of its input, in the input's order. */
export interface Reading {
  name?: string;
  findings: Finding[];
}

/** Why a whole input was turned away. */
export interface Refused {
  refusal: 'tooLarge' | 'tooManyEntries' | 'notText' | 'damaged' | 'notAPlan' | 'unopened';
}

export const MOST_MEGABYTES = 2;
export const MOST_BYTES = MOST_MEGABYTES * 1024 * 1024;

const LONGEST_QUOTE = 120;

export function unread({ number, text }: Line, reason: Reason): Finding {
  const quote = text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
  return { kind: 'unread', number, text: quote, reason };
}
