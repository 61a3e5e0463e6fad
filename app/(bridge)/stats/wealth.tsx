export { WealthScreen as default } from '@/components/wealth/WealthScreen';
