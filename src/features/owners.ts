export type OwnerKind = 'character' | 'corporation';

export interface Owner {
  id: number;
  kind: OwnerKind;
  name: string;
}

/** Whose rows a list shows. Null is everyone. */
export type OwnerIds = readonly number[] | null;
