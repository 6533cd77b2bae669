import type { Todo, TodoOf } from '@pacemark/domain/contract/todos';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { TeamField } from '@/features/organisation/pickers';
import { formatInstant, formatPeriod } from '@/format/dates';
import { dotted } from '@/format/labels';
import { formatAmount, formatNumber } from '@/format/numbers';
import { Notice } from '@/ui/Notice';
import { Strong, Text } from '@/ui/Text';
import { ReportTodo } from './ReportTodo';
import { TodoCard } from './TodoCard';

function PlanTodo({ todo }: { todo: TodoOf<'planApproval'> }) {
  const navigation = useNavigation();
  const { today } = useMe().membership;
  const { planId, planTitle, ownerName, indicators, expired } = todo.details;
  return (
    <TodoCard
      todo={todo}
      says="submitted"
      subject={planTitle}
      detail={dotted(
        ownerName !== todo.actor.displayName && `For ${ownerName}`,
        formatPeriod(todo.details, today),
      )}
      done="Plan approved."
      canApprove={!expired}
      onOpen={() => navigation.navigate('Plan', { id: planId })}
    >
      <View className="gap-1">
        {indicators.map(({ name, target, unit, weight }, index) => (
          <Text key={index} variant="detail">
            <Strong>{name}</Strong>{' '}
            {dotted(formatAmount(target, unit), `weight ${formatNumber(weight)}`)}
          </Text>
        ))}
      </View>
      {expired && (
        <Notice accent="yellow">
          Its end date has passed. Reject it, so that it can get new dates.
        </Notice>
      )}
    </TodoCard>
  );
}

function JoinTodo({ todo }: { todo: TodoOf<'joinRequest'> }) {
  const { email, departmentId, departmentName } = todo.details;
  const [team, setTeam] = useState({ id: departmentId, name: departmentName });
  return (
    <TodoCard
      todo={todo}
      says="asks to join"
      subject={useMe().membership.organisation.name}
      detail={email}
      done={`${todo.actor.displayName} has joined ${team.name}.`}
      departmentId={team.id}
    >
      <TeamField label="Department" only={{ reach: 'manage' }} value={team} onChange={setTeam} />
    </TodoCard>
  );
}

function ScoreTodo({ todo }: { todo: TodoOf<'scoreReply'> }) {
  const navigation = useNavigation();
  const { planId, planTitle, value, comment, finalAt } = todo.details;
  const warning = 'You can reply only once, and your reply makes the score final.';
  return (
    <TodoCard
      todo={todo}
      says={`gave you ${value} for`}
      subject={planTitle}
      done="The score is final."
      approveLabel="Agree"
      rejectLabel="Reply"
      reasonLabel="Your reply"
      rejectWarning={warning}
      question={{ title: `Agree to ${value}?`, message: warning, action: 'Agree' }}
      onOpen={() => navigation.navigate('Plan', { id: planId })}
    >
      {comment ? <Text>“{comment}”</Text> : null}
      <Text variant="detail">Without a reply it becomes final on {formatInstant(finalAt)}.</Text>
    </TodoCard>
  );
}

function HandoverTodo({ todo }: { todo: TodoOf<'handover'> }) {
  const navigation = useNavigation();
  const { kind, targetId, targetName } = todo.details;
  return (
    <TodoCard
      todo={todo}
      says={kind === 'plan' ? 'asks you to take over' : 'asks you to lead'}
      subject={targetName}
      done={`${targetName} is now yours.`}
      approveLabel="Accept"
      rejectLabel="Decline"
      onOpen={() => navigation.navigate(kind === 'plan' ? 'Plan' : 'Team', { id: targetId })}
    />
  );
}

function MinutesTodo({ todo }: { todo: TodoOf<'minutes'> }) {
  const navigation = useNavigation();
  const { title, date, minutes } = todo.details;
  return (
    <TodoCard
      todo={todo}
      says="wrote the minutes of"
      subject={title}
      detail={formatInstant(date)}
      done="Minutes confirmed."
      approveLabel="Confirm"
      rejectLabel={null}
      onOpen={() => navigation.navigate('Meeting', { id: todo.refId })}
    >
      <Text numberOfLines={6}>{minutes}</Text>
    </TodoCard>
  );
}

export function TodoItem({ todo }: { todo: Todo }) {
  switch (todo.kind) {
    case 'reportApproval':
      return <ReportTodo todo={todo} />;
    case 'planApproval':
      return <PlanTodo todo={todo} />;
    case 'joinRequest':
      return <JoinTodo todo={todo} />;
    case 'scoreReply':
      return <ScoreTodo todo={todo} />;
    case 'handover':
      return <HandoverTodo todo={todo} />;
    case 'minutes':
      return <MinutesTodo todo={todo} />;
  }
}
