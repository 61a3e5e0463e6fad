export { AssetsScreen as default } from '@/components/assets/AssetsScreen';
