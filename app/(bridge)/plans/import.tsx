export { ImportScreen as default } from '@/components/planImport/ImportScreen';
