export { Missing as default } from '@/screens/common/navigation';
