import type { ReactElement } from 'react';

import { CertificateView } from '@/components/common/certificate/certificate-view';

import { WorkerGate } from './team-gate';

export function WorkerCertificateScreen(): ReactElement {
  return (
    <WorkerGate>
      {({ summary, team }) => (
        <CertificateView
          name={summary.worker.name}
          evidence={summary.certification}
          content={team.content}
        />
      )}
    </WorkerGate>
  );
}
