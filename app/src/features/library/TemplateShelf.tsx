import type { PlanTemplate } from '@pacemark/domain/contract/library';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useMe } from '@/api/me';
import { useApiPages } from '@/api/queries';
import { Button } from '@/ui/Button';
import { ListPage } from '@/ui/ListPage';
import { SearchField } from '@/ui/SearchField';
import { EmptyState } from '@/ui/states';
import { EntryCard } from './EntryCard';
import { summariseTemplate } from './summaries';
import { TemplateSheet } from './TemplateSheet';

export function TemplateShelf({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useNavigation();
  const { permissions } = useMe().membership;
  const canEdit = permissions.includes('template.edit');
  const [q, setQ] = useState('');
  const [editing, setEditing] = useState<{ template?: PlanTemplate } | null>(null);
  const read = useApiPages('GET /templates', { query: { q } }, { keepPrevious: true });
  const hint = canEdit
    ? 'A template is a set of library indicators that a plan can start from.'
    : 'A template administrator adds them.';
  return (
    <>
      <ListPage
        title={title}
        read={read}
        renderItem={(template) => (
          <EntryCard
            name={template.name}
            summary={summariseTemplate(template)}
            onEdit={canEdit && (() => setEditing({ template }))}
            onStart={
              permissions.includes('plan.create') &&
              (() => navigation.navigate('NewPlan', { templateId: template.id }))
            }
          />
        )}
        empty={
          q ? (
            <EmptyState icon="search" title="No template matches" hint="Try a shorter search." />
          ) : (
            <EmptyState icon="layers" title="No templates yet" hint={hint} />
          )
        }
        floating={
          canEdit && (
            <Button primary icon="plus" label="New template" onPress={() => setEditing({})} />
          )
        }
      >
        {children}
        <SearchField label="Search templates" onSearch={setQ} />
      </ListPage>
      {editing && <TemplateSheet {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
