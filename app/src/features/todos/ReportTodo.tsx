import type { TodoOf } from '@pacemark/domain/contract/todos';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { PaceBar } from '@/charts/PaceBar';
import { FileList } from '@/features/attachments/FileList';
import { dotted, markOf } from '@/format/labels';
import { formatAmount, formatNumber, formatPercent } from '@/format/numbers';
import { Text } from '@/ui/Text';
import { TodoCard } from './TodoCard';

export function ReportTodo({ todo }: { todo: TodoOf<'reportApproval'> }) {
  const navigation = useNavigation();
  const { details } = todo;
  const { planId, planTitle, indicatorName, unit, amount, completed, target, note, pace } = details;
  return (
    <TodoCard
      todo={todo}
      says="reported"
      subject={formatAmount(amount, unit)}
      detail={planTitle}
      done="Report approved."
      onOpen={() => navigation.navigate('Plan', { id: planId })}
    >
      {note ? <Text>“{note}”</Text> : null}
      <FileList files={details.attachments} />
      <View className="gap-1">
        <PaceBar {...details} accent={markOf({ status: 'closed', pace }).accent} />
        <Text variant="detail">
          {dotted(
            `${formatPercent(details.progress)} → ${formatPercent(details.ifApproved)} if approved`,
            `${indicatorName}: ${formatNumber(completed)} of ${formatNumber(target)} so far`,
          )}
        </Text>
      </View>
    </TodoCard>
  );
}
