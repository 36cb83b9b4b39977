import type { CodeLocation } from '@spritefold/core';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useEditHistory } from '../../stores/useEditHistory';
import { useProject, useResource } from '../../stores/useProject';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { EditorHeader } from '../resources';
import { Button, Header, IconButton } from '../shared';
import { TutorialCard } from '../tutorial';
import { describeLocation } from './codeLocations';

/** In a narrower window, Check shows only its icon, to leave room for the title. */
const MIN_LABELED_BUTTON_WIDTH = 360;

interface CodeHeaderProps {
  location: CodeLocation;
  onOpenList: () => void;
  onCheck: () => void;
}

export function CodeHeader({ location, onOpenList, onCheck }: CodeHeaderProps) {
  const script = useResource('scripts', location.kind === 'script' ? location.scriptId : undefined);
  const texts = useProject(
    useShallow((project) =>
      location.kind === 'script' ? undefined : describeLocation(project, location),
    ),
  );
  const { canUndo, undoEdit } = useEditHistory();
  const { width, fontScale } = useWindowDimensions();

  const buttons = (
    <>
      <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={undoEdit} />
      <IconButton icon="book-open-variant-outline" label="Functions" onPress={onOpenList} />
      {width / fontScale < MIN_LABELED_BUTTON_WIDTH ? (
        <IconButton icon="check" label="Check" variant="primary" onPress={onCheck} />
      ) : (
        <Button icon="check" label="Check" onPress={onCheck} style={styles.checkButton} />
      )}
    </>
  );

  if (script)
    return (
      <EditorHeader type="scripts" resource={script}>
        {buttons}
      </EditorHeader>
    );
  return (
    <>
      {texts && <Header {...texts}>{buttons}</Header>}
      <TutorialCard />
    </>
  );
}

const styles = StyleSheet.create({
  checkButton: { minHeight: MIN_TARGET_SIZE, gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
