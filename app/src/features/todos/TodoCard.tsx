import type { Todo, TodoKind } from '@pacemark/domain/contract/todos';
import type { ReactNode } from 'react';
import { useAgo } from '@/format/ago';
import { dotted } from '@/format/labels';
import type { Accent } from '@/theme/colors';
import { Card } from '@/ui/Card';
import { IconTile, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Strong } from '@/ui/Text';
import { Decision, type DecisionProps } from './Decision';

export const TODO_KINDS: Record<TodoKind, { group: string; icon: IconName; accent: Accent }> = {
  reportApproval: { group: 'Reports', icon: 'trending-up', accent: 'yellow' },
  planApproval: { group: 'Plans', icon: 'target', accent: 'blue' },
  joinRequest: { group: 'Join requests', icon: 'user-plus', accent: 'violet' },
  scoreReply: { group: 'Scores', icon: 'award', accent: 'violet' },
  handover: { group: 'Handovers', icon: 'repeat', accent: 'sand' },
  minutes: { group: 'Minutes', icon: 'file-text', accent: 'green' },
};

interface Props extends Omit<DecisionProps, 'todoId'> {
  todo: Todo;
  /** The words between the actor and the subject. */
  says: string;
  detail?: string;
  onOpen?: () => void;
  /** What is needed to decide it without opening it. */
  children?: ReactNode;
}

export function TodoCard({ todo, says, detail, onOpen, children, ...decision }: Props) {
  const { icon, accent } = TODO_KINDS[todo.kind];
  const sentence = (
    <>
      <Strong>{todo.actor.displayName}</Strong> {says} <Strong>{decision.subject}</Strong>
    </>
  );
  return (
    <Card accent={accent} face="gap-3 bg-card p-4" testID={`todo-${todo.kind}`}>
      <Row
        leading={<IconTile name={icon} accent={accent} />}
        title={sentence}
        detail={dotted(detail, useAgo(todo.createdAt))}
        onPress={onOpen}
      />
      {children}
      <Decision
        {...decision}
        todoId={todo.id}
        subject={dotted(`${todo.actor.displayName} ${says} ${decision.subject}`, detail)}
      />
    </Card>
  );
}
