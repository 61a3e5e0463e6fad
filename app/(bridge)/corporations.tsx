export { CorporationsScreen as default } from '@/components/corporations/CorporationsScreen';
