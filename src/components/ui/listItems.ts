import type { ReactElement } from 'react';
import type { CardVariant } from './Card';
import type { SectionLabelProps } from './SectionLabel';

export interface ListSection<Row> extends Partial<SectionLabelProps> {
  key: string | number;
  rows: readonly Row[];
  /** A first row of another kind, such as the place or character that the rows belong to. */
  lead?: ReactElement;
  variant?: CardVariant;
}

export type ListItem<Row> = { section: ListSection<Row> } & (
  { kind: 'label'; label: string } | { kind: 'lead' } | { kind: 'row'; row: Row; index: number }
);

/** Sections as the one flat run that a virtualised list draws. An empty section is left out. */
export function listItemsOf<Row>(sections: readonly ListSection<Row>[]): ListItem<Row>[] {
  const items: ListItem<Row>[] = [];
  for (const section of sections) {
    const { label, lead, rows } = section;
    if (label && (lead || rows.length > 0)) items.push({ kind: 'label', section, label });
    if (lead) items.push({ kind: 'lead', section });
    rows.forEach((row, index) => items.push({ kind: 'row', section, row, index }));
  }
  return items;
}
