export { WorkerCertificateScreen as default } from '@/components/team/worker-certificate-screen';
