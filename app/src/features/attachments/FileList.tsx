import { isPicture } from '@pacemark/domain/contract/attachments';
import { useState } from 'react';
import { ActivityIndicator, Platform, Pressable, View } from 'react-native';
import { ApiError } from '@/api/client';
import { openFile } from '@/api/files/device-files';
import type { FileRef } from '@/api/files/file-ref';
import { formatNumber } from '@/format/numbers';
import { useColors } from '@/theme/colors';
import { Button, IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { showToast } from '@/ui/overlays';
import { Picture } from '@/ui/Picture';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const OPEN = Platform.OS === 'web' ? 'Save' : 'Open';

const formatSize = (bytes: number) =>
  bytes < 2 ** 20
    ? `${formatNumber(Math.ceil(bytes / 1024))} KB`
    : `${formatNumber(Math.round((bytes / 2 ** 20) * 10) / 10)} MB`;

function FileRow({ file, onRemove }: { file: FileRef; onRemove: (() => unknown) | undefined }) {
  const [isOpening, setOpening] = useState(false);
  const [isShown, setShown] = useState(false);
  const { ink } = useColors();
  const size = formatSize(file.sizeBytes);
  const hasPreview = isPicture(file.mime);

  async function open() {
    if (isOpening) return;
    setOpening(true);
    await openFile(file).catch((error) => {
      const fallback = 'This file could not be opened. Check your connection.';
      showToast(error instanceof ApiError ? error.message : fallback, 'failure');
    });
    setOpening(false);
  }
  return (
    <View className="flex-row items-center gap-1" testID="file">
      <Pressable
        role="button"
        aria-label={`${hasPreview ? 'View' : OPEN} ${file.name}, ${size}`}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
        onPress={() => (hasPreview ? setShown(true) : void open())}
      >
        <View className="h-11 w-11 items-center justify-center overflow-hidden rounded-field border border-edge bg-well">
          {isOpening ? (
            <ActivityIndicator aria-hidden color={ink} />
          ) : (
            <Icon name={hasPreview ? 'image' : 'file-text'} />
          )}
          {hasPreview && <Picture url={file.url} />}
        </View>
        <View className="flex-1">
          <Text tone="link" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="detail">{size}</Text>
        </View>
      </Pressable>
      {onRemove && <IconButton icon="x" label={`Remove ${file.name}`} onPress={onRemove} />}
      {isShown && (
        <Sheet
          title={file.name}
          onClose={() => setShown(false)}
          footer={<Button primary label={OPEN} busy={isOpening} onPress={open} />}
        >
          <View className="aspect-square items-center justify-center">
            <Icon name="image" size={44} tone="quiet" />
            <Picture url={file.url} accessibilityLabel={file.name} contentFit="contain" />
          </View>
        </Sheet>
      )}
    </View>
  );
}

interface Props<File> {
  files: File[];
  onRemove?: ((file: File) => unknown) | undefined;
}

export function FileList<File extends FileRef>({ files, onRemove }: Props<File>) {
  if (files.length === 0) return null;
  return (
    <View className="gap-2">
      {files.map((file) => (
        <FileRow key={file.url} file={file} onRemove={onRemove && (() => onRemove(file))} />
      ))}
    </View>
  );
}
