import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { matchesSearch } from '@/features/search';
import type { IconName } from './Icon';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
}

/** An option with room for a picture and a second line, in a sheet or a picker. */
export interface RichOption<Value extends OptionValue> extends Option<Value> {
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
}

/** A longer list of options gets a search field. */
export const MOST_OPTIONS_UNSEARCHED = 10;

/** Those that match by their label alone come first. */
export function matchingOptions<Value extends OptionValue>(
  options: readonly RichOption<Value>[],
  search: string
) {
  const matches = options.filter(({ label, detail = '' }) =>
    matchesSearch(`${label} ${detail}`, search)
  );
  return partition(matches, ({ label }) => matchesSearch(label, search)).flat();
}
