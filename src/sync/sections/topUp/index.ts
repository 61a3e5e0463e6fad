import { gameDataGaps } from './gaps';
import { typeListing } from './typeListing';
import { typeRereads } from './typeRereads';

export const topUpSections = [typeListing, gameDataGaps, typeRereads];
