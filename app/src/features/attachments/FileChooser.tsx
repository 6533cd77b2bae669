import { ATTACHMENT_MEGABYTES } from '@pacemark/domain/contract/attachments';
import { View } from 'react-native';
import type { FileRef } from '@/api/files/file-ref';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { SideBySide } from '@/ui/SideBySide';
import { FileList } from './FileList';
import { pickFiles, type Source } from './pickers';

interface Props {
  label: string;
  files: FileRef[];
  /** How many it may hold. */
  most: number;
  onChange: (files: FileRef[]) => void;
}

/** A form's field for photos and files. It sends nothing itself. */
export function FileChooser({ label, files, most, onChange }: Props) {
  const room = most - files.length;
  const adds = (source: Source) => ({
    flat: true,
    disabled: room <= 0,
    onPress: async () => onChange([...files, ...(await pickFiles(source, room))]),
  });
  return (
    <Field label={label} hint={`Up to ${most}, of at most ${ATTACHMENT_MEGABYTES} MB each.`}>
      <View className="gap-3">
        <FileList
          files={files}
          onRemove={(file) => onChange(files.filter((each) => each !== file))}
        />
        <SideBySide>
          <Button icon="image" label="Add photo" {...adds('photos')} />
          <Button icon="paperclip" label="Add file" {...adds('files')} />
        </SideBySide>
      </View>
    </Field>
  );
}
