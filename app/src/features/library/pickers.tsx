import type { RequestOf } from '@pacemark/domain/contract/index';
import type { LibraryIndicator, PlanTemplate } from '@pacemark/domain/contract/library';
import { useState } from 'react';
import { useApiPages } from '@/api/queries';
import { PickerSheet, type PickerProps } from '@/ui/PickerSheet';
import { summariseIndicator, summariseTemplate } from './summaries';

function useSearch<Key extends 'GET /library' | 'GET /templates'>(key: Key) {
  const [q, onSearch] = useState('');
  const request = { query: { q, limit: 20 } } as RequestOf<Key>;
  return { read: useApiPages(key, request, { keepPrevious: true }), onSearch };
}

export function IndicatorPicker(picker: PickerProps<LibraryIndicator>) {
  return (
    <PickerSheet
      {...picker}
      {...useSearch('GET /library')}
      describe={(entry) => ({ title: entry.name, detail: summariseIndicator(entry) })}
    />
  );
}

export function TemplatePicker(picker: PickerProps<PlanTemplate>) {
  return (
    <PickerSheet
      {...picker}
      {...useSearch('GET /templates')}
      describe={(template) => ({ title: template.name, detail: summariseTemplate(template) })}
    />
  );
}
