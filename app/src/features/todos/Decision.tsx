import { reason as reasonRule } from '@pacemark/domain/contract/fields';
import { useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useWrite } from '@/api/writes';
import { formatPercent } from '@/format/numbers';
import { Button } from '@/ui/Button';
import { confirm, showToast, type Question } from '@/ui/overlays';
import { SideBySide } from '@/ui/SideBySide';
import { TextSheet } from '@/ui/TextSheet';

export interface DecisionProps {
  todoId: string;
  /** What is being decided, for the sheet that asks for a reason. */
  subject: string;
  /** The toast after approving. */
  done: string;
  approveLabel?: string;
  /** `null` for what can only be confirmed. */
  rejectLabel?: string | null;
  reasonLabel?: string;
  /** Says what rejecting does, where that is more than it seems. */
  rejectWarning?: string;
  /** Asked before approving. */
  question?: Question;
  canApprove?: boolean;
  departmentId?: string;
}

export function Decision(props: DecisionProps) {
  const { todoId, subject, done, question, departmentId, canApprove = true } = props;
  const { approveLabel = 'Approve', rejectLabel = 'Reject', reasonLabel = 'Reason' } = props;
  const [isRejecting, setRejecting] = useState(false);
  const approval = useWrite('POST /todos/:id/approve');
  const rejection = useWrite('POST /todos/:id/reject', { done: 'Your answer has been sent.' });
  const isOnline = useIsOnline();
  const params = { id: todoId };

  async function approve() {
    if (question && !(await confirm(question))) return;
    const outcome = await approval.send({ params, body: { departmentId } });
    if (!outcome) return;
    showToast(
      outcome.progress === undefined
        ? done
        : `${done} Progress is ${formatPercent(outcome.progress)}.`,
    );
  }

  return (
    <>
      {isOnline ? (
        <View className="w-full max-w-[420px] self-end">
          <SideBySide>
            {rejectLabel && <Button flat label={rejectLabel} onPress={() => setRejecting(true)} />}
            {canApprove && (
              <Button
                flat
                primary
                label={approveLabel}
                busy={approval.isPending}
                onPress={approve}
              />
            )}
          </SideBySide>
        </View>
      ) : (
        <Button flat disabled icon="wifi-off" label="Reconnect to approve" onPress={approve} />
      )}
      {isRejecting && rejectLabel && (
        <TextSheet
          title={rejectLabel}
          explanation={props.rejectWarning ?? subject}
          label={reasonLabel}
          rule={reasonRule}
          input={{ multiline: true }}
          action={rejectLabel}
          onSubmit={(reason) => rejection.send({ params, body: { reason } })}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );
}
