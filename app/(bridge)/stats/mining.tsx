export { MiningScreen as default } from '@/components/mining/MiningScreen';
