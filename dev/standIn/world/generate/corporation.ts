import { TYPE } from '@/features/gameData/ids';
import { aCorporation } from '../builders';
import type { Corporation } from '../types';
import { COMBAT_FITS } from './combatFits';
import type { Context } from './context';
import { GOODS } from './goods';
import { at, createHangar, inside, type Spot } from './hangar';
import { generateCorporationJobs } from './jobs';
import { addCorporationOrders } from './orders';
import { OWN_ALLIANCE, OWN_CORPORATION } from './parties';
import { STATION, STRUCTURE } from './places';
import type { Member } from './profile';

const OTHER_PLAYERS = 17;

function generateOffices(context: Context) {
  const hangar = createHangar(context);
  const stock = (spot: Spot, goods: number[], kinds: number, worth: number) => {
    for (const typeId of context.random.sample(goods, kinds))
      hangar.stackWorth(spot, typeId, worth);
  };

  const headquarters = hangar.assembled(at(STATION.stacmon, 'OfficeFolder'), TYPE.office);
  stock(inside(headquarters, 'CorpSAG1'), GOODS.loot, 60, 1e6);
  stock(inside(headquarters, 'CorpSAG3'), GOODS.fleetStock, 30, 8e6);
  stock(hangar.container(inside(headquarters, 'CorpSAG7'), 'Buyback'), GOODS.salvage, 15, 5e6);
  for (const number of [1, 2, 3]) {
    hangar.ship(inside(headquarters, 'CorpSAG3'), COMBAT_FITS.caracal, `Loaner ${number}`);
  }

  const works = hangar.assembled(at(STRUCTURE.works, 'OfficeFolder'), TYPE.office);
  stock(inside(works, 'CorpSAG2'), GOODS.minerals, 7, 180e6);
  stock(inside(works, 'CorpSAG2'), GOODS.materials, 20, 40e6);
  hangar.blueprints(hangar.container(inside(works, 'CorpSAG4'), 'Researched originals'));

  stock(at(STATION.jita, 'CorpDeliveries'), GOODS.products, 4, 30e6);
  return { assets: hangar.assets, assetNames: hangar.assetNames };
}

export function generateCorporation(context: Context, members: Member[]): Corporation {
  const staff = members.filter(({ profile }) => profile.corporationId === OWN_CORPORATION.id);
  const directors = staff.filter(({ profile }) => profile.isDirector);
  const corporation = aCorporation({
    ...OWN_CORPORATION,
    allianceId: OWN_ALLIANCE.id,
    ceoId: directors[0]?.pilot.id,
    memberCount: staff.length + OTHER_PLAYERS,
    divisions: {
      hangar: [
        { division: 2, name: 'Build materials' },
        { division: 3, name: 'Fleet stock' },
        { division: 4, name: 'Blueprints' },
      ],
      wallet: [
        { division: 1 },
        { division: 2, name: 'Industry' },
        { division: 3, name: 'Ship replacement' },
      ],
    },
    ...generateOffices(context),
    jobs: directors.flatMap(({ profile }) => generateCorporationJobs(context, profile)),
  });
  for (const director of directors) addCorporationOrders(context, director, corporation);
  return corporation;
}
