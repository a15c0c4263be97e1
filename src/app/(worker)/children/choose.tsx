export { ChooseChildScreen as default } from '@/components/children/list/choose-child-screen';
