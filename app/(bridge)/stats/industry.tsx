export { IndustryScreen as default } from '@/components/industry/IndustryScreen';
