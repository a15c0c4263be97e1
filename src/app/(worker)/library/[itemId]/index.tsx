export { LibraryItemScreen as default } from '@/components/library/library-item-screen';
