export { ScriptScreen as default } from '@/features/script/ScriptScreen';
