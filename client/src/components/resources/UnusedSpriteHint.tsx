import { useIsFocused } from '@react-navigation/native';
import { addResource } from '@spritefold/core';

import { useSingleTap } from '../../hooks/useSingleTap';
import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { useApplyEdit, useProjectGetter } from '../../stores/useProject';
import { Banner } from '../shared';
import { createObjectForSprite } from './newResources';
import { useReferences } from './useReferences';

interface UnusedSpriteHintProps {
  spriteId: string;
}

/** Offers to make an object from a sprite that nothing uses. */
export function UnusedSpriteHint({ spriteId }: UnusedSpriteHintProps) {
  const getProject = useProjectGetter();
  const applyEdit = useApplyEdit();
  const { openResource } = useEditorNavigation();
  const isFocused = useIsFocused();
  const isUsed = useReferences(spriteId, isFocused).length > 0;
  const onPress = useSingleTap(addObject);

  function addObject(): void {
    const object = createObjectForSprite(getProject(), spriteId);
    if (applyEdit((project) => addResource(project, 'objects', object)))
      openResource('objects', object.id);
  }

  if (isUsed || !isFocused) return null;
  return (
    <Banner
      tone="info"
      message="Not in the game yet."
      action={{ label: 'Make an object', onPress }}
    />
  );
}
