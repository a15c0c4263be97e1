export { MoveChildrenScreen as default } from '@/components/team/move-children-screen';
