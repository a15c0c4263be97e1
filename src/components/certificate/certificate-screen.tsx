import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateView } from '@/components/common/certificate/certificate-view';
import { ContentPendingScreen } from '@/components/common/content-pending-screen';
import { QueryScreen } from '@/components/common/query-screen';
import { Button } from '@/design-system';
import { useCertificationStatus } from '@/hooks/certificate/use-certification-status';
import { useLocalQuery } from '@/hooks/records/use-local-query';
import { useWorkerSession } from '@/providers/worker-session-provider';
import type { ProgrammeContent } from '@/services/api/api-types';
import { type CertificationEvidence, EMPTY_CERTIFICATION_EVIDENCE } from '@domain/certification';

function OwnCertificate(props: {
  evidence: CertificationEvidence;
  content: ProgrammeContent;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { worker } = useWorkerSession();
  const status = useCertificationStatus(props.evidence, props.content.modules);

  function renderNextStep(): ReactElement | null {
    if (status.awardState === 'valid') return null;
    if (status.remainingModuleIds.length > 0) {
      const label = t('certificate.openTraining');
      return <Button icon="training" label={label} onPress={() => router.dismissTo('/training')} />;
    }
    if (status.remainingAssessmentCount === 0) return null;
    const label = t('certificate.measureChild');
    return <Button icon="tape" label={label} onPress={() => router.push('/children/choose')} />;
  }

  return <CertificateView {...props} name={worker.name} footer={renderNextStep()} />;
}

export function CertificateScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(['certificate'], async (database) => ({
    evidence: (await database.certification.get()) ?? EMPTY_CERTIFICATION_EVIDENCE,
    content: await database.content.get(),
  }));
  return (
    <QueryScreen title={t('certificate.title')} query={query}>
      {({ evidence, content }) =>
        content ? (
          <OwnCertificate evidence={evidence} content={content} />
        ) : (
          <ContentPendingScreen
            title={t('certificate.title')}
            messageKey="certificate.voice.notSynced"
          />
        )
      }
    </QueryScreen>
  );
}
