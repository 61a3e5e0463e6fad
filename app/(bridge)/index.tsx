export { HomeScreen as default } from '@/components/roster/HomeScreen';
