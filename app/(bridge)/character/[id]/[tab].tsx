export { CharacterRoute as default } from '@/components/character/CharacterRoute';
