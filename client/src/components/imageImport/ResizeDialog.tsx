import { VALIDATION_MESSAGES } from '@spritefold/core';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { useAsyncValue } from '../../hooks/useAsyncValue';
import { usePlatform } from '../../platform/PlatformContext';
import type { SizeChoice } from '../../services/images/ImageImport';
import type { ResizeOffer } from '../../services/images/resizeOffer';
import { formatSize } from '../../text/formatting';
import { AsyncPicture, type ButtonProps, Card, Checkerboard, Dialog } from '../shared';

function describeOffer({ type, source, reducedSize, canKeepOriginal }: ResizeOffer): string {
  const sizeText = `“${source.name}” is ${formatSize(source)} pixels`;
  const proposal = `Shrink it to ${formatSize(reducedSize)}?`;
  if (!canKeepOriginal) return `${sizeText}. ${VALIDATION_MESSAGES.imageTooLarge} ${proposal}`;
  return type === 'sprites'
    ? `${sizeText}, so it won’t fit in your room. ${proposal}`
    : `${sizeText}, more than a phone’s screen shows. ${proposal}`;
}

function PickedPicture({ path }: { path: string }) {
  const { fileSystem } = usePlatform();
  const url = useAsyncValue(useCallback(() => fileSystem.getFileUrl(path), [fileSystem, path]));
  return (
    <Card style={styles.picture}>
      <Checkerboard />
      <AsyncPicture url={url} fit="contain" />
    </Card>
  );
}

interface ResizeDialogProps {
  /** Undefined closes the dialog. */
  offer: ResizeOffer | undefined;
  onAnswer: (choice: SizeChoice | undefined) => void;
}

export function ResizeDialog({ offer, onAnswer }: ResizeDialogProps) {
  const declineButton: ButtonProps = offer?.canKeepOriginal
    ? { label: 'Keep original', onPress: () => onAnswer('original') }
    : { label: 'Cancel', onPress: () => onAnswer(undefined) };

  return (
    <Dialog
      isOpen={offer !== undefined}
      title={offer?.canKeepOriginal ? 'That’s a big picture' : 'This picture is too large'}
      message={offer && describeOffer(offer)}
      buttons={[
        { ...declineButton, variant: 'secondary' },
        { label: 'Shrink', onPress: () => onAnswer('reduced') },
      ]}
      onClose={() => onAnswer(undefined)}
    >
      {offer && <PickedPicture path={offer.source.path} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picture: { height: 160 },
});
