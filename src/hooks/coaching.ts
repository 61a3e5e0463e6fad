import { readTrainingAids } from '@/db/coaching';
import { markFarm, readFarmIds } from '@/db/skillFarms';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useTrainingAids = (characterId: number) => useRead(readTrainingAids, characterId);

export const useFarmIds = () => useRead(readFarmIds);

export const useMarkFarm = () => useWrite(markFarm);
