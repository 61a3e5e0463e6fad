export { PlanetsScreen as default } from '@/components/planets/PlanetsScreen';
