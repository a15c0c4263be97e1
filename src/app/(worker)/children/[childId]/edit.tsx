export { EditChildScreen as default } from '@/components/children/form/child-form-screen';
