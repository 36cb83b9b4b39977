import { getCollisionBox, MAX_IMAGE_SIZE, type Rectangle, type Sprite } from '@spritefold/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppServices } from '../../services/AppServicesContext';
import { measureOpaqueBounds } from '../../services/images/measureOpaqueBounds';
import { showAlert, showError } from '../../stores/feedbackStore';
import { useProjectFiles } from '../../stores/useProject';
import { SPACING } from '../../theme';
import { Button, NumberField } from '../shared';
import { CollisionBoxStage } from './CollisionBoxStage';

const FIELDS = [
  { key: 'x', label: 'Left', minimum: -MAX_IMAGE_SIZE },
  { key: 'y', label: 'Top', minimum: -MAX_IMAGE_SIZE },
  { key: 'width', label: 'Width', minimum: 1 },
  { key: 'height', label: 'Height', minimum: 1 },
] as const;

interface CollisionBoxFormProps {
  sprite: Sprite;
  /** An undefined `box` covers the whole sprite. */
  onChange: (box: Rectangle | undefined, mergeKey?: string) => void;
}

export function CollisionBoxForm({ sprite, onChange }: CollisionBoxFormProps) {
  const { imageCodec } = useAppServices();
  const files = useProjectFiles();
  const [draftBox, setDraftBox] = useState<Rectangle>();
  const box = draftBox ?? getCollisionBox(sprite);

  const { isRunning: isFitting, runTask: fitBox } = useExclusiveTask(async () => {
    try {
      const paths = sprite.frames.map(({ fileUri }) => files.getPath(fileUri));
      const bounds = await measureOpaqueBounds(imageCodec, paths);
      if (bounds) onChange(bounds);
      else showAlert('Nothing to fit', 'Every frame of this sprite is see-through.');
    } catch (error) {
      showError('The box can’t be fitted', error);
    }
  });

  return (
    <>
      <CollisionBoxStage sprite={sprite} box={box} onPreview={setDraftBox} onChange={onChange} />
      <View style={styles.controls}>
        <Button
          label="Whole picture"
          variant="secondary"
          onPress={() => onChange(undefined)}
          style={[styles.control, styles.button]}
        />
        <Button
          label="Fit to shape"
          variant="secondary"
          isBusy={isFitting}
          onPress={fitBox}
          style={[styles.control, styles.button]}
        />
        {FIELDS.map(({ key, label, minimum }) => (
          <NumberField
            key={key}
            label={label}
            isLabelHidden
            leading={label}
            textAlign="right"
            minimum={minimum}
            maximum={MAX_IMAGE_SIZE}
            value={box[key]}
            onChange={(value, mergeKey) => onChange({ ...box, [key]: value }, mergeKey)}
            style={styles.control}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  control: { flexGrow: 1, flexBasis: '40%' },
  button: { paddingHorizontal: SPACING.xs },
});
