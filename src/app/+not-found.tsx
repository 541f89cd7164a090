export { Missing as default } from '@/screens/shared/navigation';
