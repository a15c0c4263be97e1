export { ChildrenScreen as default } from '@/components/children/list/children-screen';
