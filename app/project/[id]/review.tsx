export { ReviewScreen as default } from '@/features/scenes/review/ReviewScreen';
