export { ExportScreen as default } from '@/features/exporting/ExportScreen';
