import type { Download } from '../../stores/downloadStore';
import { Button, IconButton } from '../shared';

interface DownloadButtonProps {
  title: string;
  download: Download | undefined;
  isFeatured: boolean;
  onDownload: () => void;
  onCancel: () => void;
  /** Given once the item is a project. */
  onOpen?: () => void;
}

/** The one thing to do next with an item: Download, Cancel, Retry or Open. */
export function DownloadButton({
  title,
  download,
  isFeatured,
  onDownload,
  onCancel,
  onOpen,
}: DownloadButtonProps) {
  const variant = isFeatured ? 'primary' : 'secondary';
  if (download?.status === 'running') {
    return <IconButton icon="close" label={`Cancel ${title}`} onPress={onCancel} />;
  }
  if (onOpen) {
    return (
      <Button
        label="Open"
        accessibilityLabel={`Open ${title}`}
        variant={variant}
        onPress={onOpen}
      />
    );
  }
  if (download?.status === 'failed') {
    return (
      <Button
        label="Retry"
        accessibilityLabel={`Retry ${title}`}
        variant="secondary"
        onPress={onDownload}
      />
    );
  }
  return isFeatured ? (
    <Button label="Download" accessibilityLabel={`Download ${title}`} onPress={onDownload} />
  ) : (
    <IconButton
      icon="tray-arrow-down"
      label={`Download ${title}`}
      variant="secondary"
      color="accent"
      onPress={onDownload}
    />
  );
}
