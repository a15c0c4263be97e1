export { ChildProfileScreen as default } from '@/components/children/profile/child-profile-screen';
