import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentPendingScreen } from '@/components/common/content-pending-screen';
import { QueryScreen } from '@/components/common/query-screen';
import { type ChildFormSource, useChildFormSource } from '@/hooks/children/use-child-form-source';
import { useContent } from '@/hooks/records/use-content';
import type { ProgrammeContent } from '@/services/api/api-types';

import { AddChildForm } from './add-child-form';
import { EditChildForm } from './edit-child-form';

interface ChildFormScreenProps {
  mode: ChildFormSource['mode'];
  /** The child to edit, or the sibling of the child to add. */
  subjectId?: string;
}

export function AddChildScreen(): ReactElement {
  const { siblingId } = useLocalSearchParams<{ siblingId?: string }>();
  return <ChildFormScreen mode="add" subjectId={siblingId} />;
}

export function EditChildScreen(): ReactElement {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  return <ChildFormScreen mode="edit" subjectId={childId} />;
}

function ChildFormScreen(props: ChildFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const title = t(props.mode === 'add' ? 'children.add' : 'children.form.editTitle');
  const contentQuery = useContent();
  // A child needs a village, and the villages arrive with the first sync.
  if (contentQuery.data === null || contentQuery.data?.villages.length === 0) {
    return (
      <ContentPendingScreen
        title={title}
        headingKey="children.form.noVillagesTitle"
        messageKey="children.voice.noVillages"
      />
    );
  }
  return (
    <QueryScreen title={title} query={contentQuery}>
      {(content) => <ChildFormLoader {...props} title={title} content={content} />}
    </QueryScreen>
  );
}

function ChildFormLoader({
  mode,
  subjectId,
  title,
  content,
}: ChildFormScreenProps & { title: string; content: ProgrammeContent }): ReactElement {
  const Form = mode === 'add' ? AddChildForm : EditChildForm;
  return (
    <QueryScreen title={title} query={useChildFormSource(mode, subjectId, content)}>
      {(source) => <Form key={source.draft.childId} source={source} />}
    </QueryScreen>
  );
}
