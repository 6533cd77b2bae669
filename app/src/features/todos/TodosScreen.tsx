import { View } from 'react-native';
import { useApiPages } from '@/api/queries';
import { ReadyToScore, useReadyToScore } from '@/features/appraisal/ReadyToScore';
import { ListPage } from '@/ui/ListPage';
import { SectionLabel } from '@/ui/Section';
import { EmptyState } from '@/ui/states';
import { TODO_KINDS } from './TodoCard';
import { TodoItem } from './TodoItem';

export function TodosScreen() {
  const todos = useApiPages('GET /todos', { query: {} });
  const ready = useReadyToScore();
  return (
    <ListPage
      title="To-do"
      read={todos}
      renderItem={(todo, index) => (
        <View key={todo.id} className="gap-3">
          {todos.data?.[index - 1]?.kind !== todo.kind && (
            <View className={index > 0 ? 'pt-3' : ''}>
              <SectionLabel
                title={TODO_KINDS[todo.kind].group}
                count={todos.firstPage?.counts[todo.kind]}
              />
            </View>
          )}
          <TodoItem todo={todo} />
        </View>
      )}
      empty={
        !ready.data?.length &&
        !ready.error && (
          <EmptyState
            icon="check"
            accent="green"
            title="All clear."
            hint="Whatever needs your decision appears here."
          />
        )
      }
      footer={todos.data && <ReadyToScore read={ready} />}
    />
  );
}
