import type { LibraryIndicator, PlanTemplate } from '@pacemark/domain/contract/library';
import { PickerSheet, type PickerProps } from '@/ui/PickerSheet';
import { summariseIndicator, summariseTemplate } from './summaries';

export function IndicatorPicker(picker: PickerProps<LibraryIndicator>) {
  return (
    <PickerSheet
      {...picker}
      route="GET /library"
      whenEmpty="A template administrator adds indicators in the library."
      describe={(entry) => ({ title: entry.name, detail: summariseIndicator(entry) })}
    />
  );
}

export function TemplatePicker(picker: PickerProps<PlanTemplate>) {
  return (
    <PickerSheet
      {...picker}
      route="GET /templates"
      whenEmpty="A template administrator adds templates in the library."
      describe={(template) => ({ title: template.name, detail: summariseTemplate(template) })}
    />
  );
}
