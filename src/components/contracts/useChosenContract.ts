import { useDetailParam } from '@/components/shell';

export const useChosenContract = () =>
  useDetailParam('contract', (id) => `/stats/contracts?contract=${id}`);
