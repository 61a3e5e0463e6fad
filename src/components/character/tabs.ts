import type { ComponentType } from 'react';
import type { RosterCharacter } from '@/features/roster/character';
import { ROSTER_SECTION_IDS } from '@/features/sync/freshness';
import { t } from '@/i18n';
import type { en } from '@/i18n/en';
import { AssetList } from '../assets/AssetList';
import { ASSET_SECTION_IDS } from '../assets/sectionIds';
import { INDUSTRY_SECTION_IDS, IndustryList } from '../industry/IndustryList';
import { KILLMAIL_SECTION_IDS, KillmailList } from '../killmails/KillmailList';
import { PlansTab } from '../plans/PlansTab';
import { TRAINEE_SECTION_IDS } from '../skills/sections';
import { WALLET_SECTION_IDS, WalletList } from '../wallet/WalletList';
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

function tabOf(
  name: keyof typeof en.character.tabs,
  sectionIds: readonly string[],
  Component: CharacterTab['Component']
): CharacterTab {
  return { name, label: t(`character.tabs.${name}`), sectionIds, Component };
}

export const OVERVIEW_TAB = tabOf('overview', ROSTER_SECTION_IDS, OverviewTab);

export const CHARACTER_TABS = [
  OVERVIEW_TAB,
  tabOf('queue', ['queue'], QueueTab),
  tabOf('skills', ['skills', 'queue'], SkillsTab),
  tabOf('plans', TRAINEE_SECTION_IDS, PlansTab),
  tabOf('wallet', WALLET_SECTION_IDS, WalletList),
  tabOf('assets', ASSET_SECTION_IDS, AssetList),
  tabOf('industry', INDUSTRY_SECTION_IDS, IndustryList),
  tabOf('killmails', KILLMAIL_SECTION_IDS, KillmailList),
];

export const tabNamed = (name = OVERVIEW_TAB.name) =>
  CHARACTER_TABS.find((tab) => tab.name === name);
