export { BreakdownScreen as default } from '@/features/breakdown/BreakdownScreen';
