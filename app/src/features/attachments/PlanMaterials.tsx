import type { Attachment } from '@pacemark/domain/contract/attachments';
import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { limits } from '@pacemark/domain/limits';
import { useRef, useState } from 'react';
import type { FileRef } from '@/api/files/file-ref';
import { planRequests } from '@/api/plan-reads';
import { useApi } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { confirm, showToast } from '@/ui/overlays';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Loaded, SkeletonCards } from '@/ui/states';
import { Text } from '@/ui/Text';
import { FileChooser } from './FileChooser';
import { FileList } from './FileList';
import { UploadProgress } from './UploadProgress';
import { useUpload } from './use-upload';

function AttachSheet(props: { planId: string; room: number; onClose: () => void }) {
  const { planId, room, onClose } = props;
  const [files, setFiles] = useState<FileRef[]>([]);
  const [isBusy, setBusy] = useState(false);
  // A second try repeats the first one's request, so that a lost answer cannot add a file twice.
  const uploaded = useRef(new Map<FileRef, string>());
  const { upload, fraction } = useUpload();
  const add = useWrite('POST /plans/:id/materials');

  async function attachAll() {
    for (const file of files) {
      const attachmentId = uploaded.current.get(file) ?? (await upload(file));
      if (!attachmentId) return;
      uploaded.current.set(file, attachmentId);
      if (!(await add.send({ params: { id: planId }, body: { attachmentId } }))) return;
      setFiles((left) => left.filter((each) => each !== file));
    }
    showToast('Attached.');
    onClose();
  }
  function attach() {
    setBusy(true);
    return attachAll().finally(() => setBusy(false));
  }
  return (
    <Sheet
      title="Attach materials"
      dirty={files.length > 0}
      onClose={onClose}
      footer={
        <Button
          primary
          label="Attach"
          busy={isBusy}
          disabled={files.length === 0}
          onPress={attach}
        />
      }
    >
      {isBusy ? (
        <>
          <UploadProgress fraction={fraction ?? 1} />
          <FileList files={files} />
        </>
      ) : (
        <FileChooser label="Photos and files" files={files} most={room} onChange={setFiles} />
      )}
    </Sheet>
  );
}

export function PlanMaterials({ plan }: { plan: PlanDetail }) {
  const [isAttaching, setAttaching] = useState(false);
  const read = useApi('GET /plans/:id/materials', planRequests(plan.id).record);
  const removal = useWrite('DELETE /plans/:id/materials/:attachmentId', { done: 'File removed.' });
  const room = limits.attachmentsPerRecord - (read.data?.items.length ?? 0);

  async function remove({ id, name }: Attachment) {
    const question = {
      title: `Remove “${name}”?`,
      message: 'This cannot be undone.',
      action: 'Remove',
    };
    if (await confirm(question)) await removal.send({ params: { id: plan.id, attachmentId: id } });
  }
  return (
    <Section title="Materials">
      <Loaded read={read} skeleton={<SkeletonCards count={1} lines={1} />}>
        {({ items, canChange }) => (
          <>
            {items.length === 0 ? (
              <Text tone="quiet">No files are attached to this plan.</Text>
            ) : (
              <Card accent="well">
                <FileList files={items} onRemove={canChange ? remove : undefined} />
              </Card>
            )}
            {canChange && room > 0 && (
              <Button
                flat
                icon="paperclip"
                label="Attach materials"
                onPress={() => setAttaching(true)}
              />
            )}
          </>
        )}
      </Loaded>
      {isAttaching && (
        <AttachSheet planId={plan.id} room={room} onClose={() => setAttaching(false)} />
      )}
    </Section>
  );
}
