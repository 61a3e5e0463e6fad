import { t } from '@/i18n';
import { CombinedScreen, Split } from '../shell';
import { AssetList } from './AssetList';
import { HolderScreen } from './HolderScreen';
import { ASSET_SECTION_IDS } from './sectionIds';
import { useOpenHolder } from './useOpenHolder';

export function AssetsScreen() {
  const [holder] = useOpenHolder();
  return (
    <Split
      alone={holder ? 'detail' : 'list'}
      detail={holder && <HolderScreen key={holder.itemId} holderKey={holder} />}
      list={
        <CombinedScreen
          title={t('assets.title')}
          parent="/stats"
          sectionIds={ASSET_SECTION_IDS}
          testID="assets-screen">
          <AssetList />
        </CombinedScreen>
      }
    />
  );
}
