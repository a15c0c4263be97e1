export { AddChildScreen as default } from '@/components/children/form/child-form-screen';
