export { CertificateScreen as default } from '@/components/certificate/certificate-screen';
