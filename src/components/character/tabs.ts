import type { ComponentType } from 'react';
import type { RosterCharacter } from '@/features/roster/character';
import { ROSTER_SECTION_IDS } from '@/features/sync/freshness';
import { t } from '@/i18n';
import { OverviewTab } from './overview/OverviewTab';
import { QueueTab } from './QueueTab';
import { SkillsTab } from './SkillsTab';

export interface CharacterTab {
  /** Its segment of the route. */
  name: string;
  label: string;
  sectionIds: readonly string[];
  /** Drawn in an owner scope of this one character, so a combined view's list serves as it is. */
  Component: ComponentType<{ character: RosterCharacter }>;
}

export const OVERVIEW_TAB: CharacterTab = {
  name: 'overview',
  label: t('character.tabs.overview'),
  sectionIds: ROSTER_SECTION_IDS,
  Component: OverviewTab,
};

export const CHARACTER_TABS: readonly CharacterTab[] = [
  OVERVIEW_TAB,
  { name: 'queue', label: t('character.tabs.queue'), sectionIds: ['queue'], Component: QueueTab },
  {
    name: 'skills',
    label: t('character.tabs.skills'),
    sectionIds: ['skills', 'queue'],
    Component: SkillsTab,
  },
];

export const tabNamed = (name = OVERVIEW_TAB.name) =>
  CHARACTER_TABS.find((tab) => tab.name === name);
