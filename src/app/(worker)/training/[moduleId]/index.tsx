export { ModuleScreen as default } from '@/components/training/module-screen';
