import type { CodeLocation } from '@spritefold/core';
import { useShallow } from 'zustand/react/shallow';

import { useEditHistory } from '../../stores/useEditHistory';
import { useProject, useResource } from '../../stores/useProject';
import { EditorHeader } from '../resources';
import { Header, HeaderButton, IconButton } from '../shared';
import { TutorialCard } from '../tutorial';
import { describeLocation } from './codeLocations';

interface CodeHeaderProps {
  location: CodeLocation;
  onOpenFunctions: () => void;
  onCheck: () => void;
}

export function CodeHeader({ location, onOpenFunctions, onCheck }: CodeHeaderProps) {
  const script = useResource('scripts', location.kind === 'script' ? location.scriptId : undefined);
  const texts = useProject(
    useShallow((project) =>
      location.kind === 'script' ? undefined : describeLocation(project, location),
    ),
  );
  const { canUndo, undoEdit } = useEditHistory();

  const buttons = (
    <>
      <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={undoEdit} />
      <IconButton icon="book-open-variant-outline" label="Functions" onPress={onOpenFunctions} />
      <HeaderButton icon="check" label="Check" onPress={onCheck} />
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
