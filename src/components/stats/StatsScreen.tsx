import { joinFacts } from '@/features/format';
import { WEALTH_SECTION_IDS } from '@/features/wealth/wealth';
import { useOwners, useRoster } from '@/hooks/roster';
import { t } from '@/i18n';
import { AssetsTile } from '../assets/AssetsTile';
import { ContractsTile } from '../contracts/ContractsTile';
import { IndustryTile } from '../industry/IndustryTile';
import { MiningTile } from '../mining/MiningTile';
import { OrdersTile } from '../orders/OrdersTile';
import { PlanetsTile } from '../planets/PlanetsTile';
import { NoCharacters, Screen } from '../shell';
import { TrainingTile } from '../training/TrainingTile';
import { AppText, ScrollPage, TileGrid } from '../ui';
import { WalletTile } from '../wallet/WalletTile';
import { WealthTile } from '../wealth/WealthTile';

const SECTION_IDS = [
  ...WEALTH_SECTION_IDS,
  'queue',
  'journal',
  'orders',
  'contracts',
  'jobs',
  'mining',
  'colonies',
];

function Tiles() {
  const characters = useRoster().length;
  const corporations = useOwners().size - characters;
  return (
    <>
      <WealthTile />
      <TileGrid>
        <TrainingTile />
        <WalletTile />
        <OrdersTile />
        <ContractsTile />
        <IndustryTile />
        <MiningTile />
        <PlanetsTile />
        <AssetsTile />
      </TileGrid>
      <AppText variant="caption" tone="muted" align="center">
        {joinFacts(
          t('stats.characters', { count: characters }),
          corporations > 0 && t('stats.corporations', { count: corporations })
        )}
      </AppText>
    </>
  );
}

export function StatsScreen() {
  const hasCharacters = useRoster().length > 0;
  return (
    <Screen title={t('stats.title')} sectionIds={SECTION_IDS} testID="stats-screen">
      <ScrollPage>{hasCharacters ? <Tiles /> : <NoCharacters />}</ScrollPage>
    </Screen>
  );
}
