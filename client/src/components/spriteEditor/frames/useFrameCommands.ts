import { addFrames, moveFrame, removeFrame, type Sprite } from '@spritefold/core';

import { useSingleTap } from '../../../hooks/useSingleTap';
import { useAppNavigation } from '../../../navigation/routes';
import { useApplyEdit } from '../../../stores/useProject';
import type { FrameCommand } from './FrameToolbar';
import type { FrameMove } from './stripLayout';

interface FrameCommands {
  commands: FrameCommand[];
  /** Moves a frame and selects it. */
  applyMove: (move: FrameMove) => void;
}

/** Returns what can be done to the frame at `index`. */
export function useFrameCommands(
  { id: spriteId, frames }: Sprite,
  index: number,
  selectFrame: (index: number) => void,
): FrameCommands {
  const applyEdit = useApplyEdit();
  const navigation = useAppNavigation();
  const handleDuplicatePress = useSingleTap(duplicateFrame);

  function applyMove({ fromIndex, toIndex }: FrameMove): void {
    if (applyEdit((project) => moveFrame(project, spriteId, fromIndex, toIndex))) {
      selectFrame(toIndex);
    }
  }

  function duplicateFrame(): void {
    if (applyEdit((project) => addFrames(project, spriteId, [frames[index]], index + 1))) {
      selectFrame(index + 1);
    }
  }

  const commands: FrameCommand[] = [
    {
      text: 'Edit',
      label: 'Edit frame',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('PixelEditor', { spriteId, frameIndex: index }),
    },
    {
      text: 'Duplicate',
      label: 'Duplicate frame',
      icon: 'content-copy',
      onPress: handleDuplicatePress,
    },
    {
      text: 'Earlier',
      label: 'Move frame earlier',
      icon: 'arrow-left',
      isDisabled: index === 0,
      onPress: () => applyMove({ fromIndex: index, toIndex: index - 1 }),
    },
    {
      text: 'Later',
      label: 'Move frame later',
      icon: 'arrow-right',
      isDisabled: index === frames.length - 1,
      onPress: () => applyMove({ fromIndex: index, toIndex: index + 1 }),
    },
    {
      text: 'Delete',
      label: 'Delete frame',
      icon: 'delete-outline',
      onPress: () => applyEdit((project) => removeFrame(project, spriteId, index)),
    },
  ];

  return { commands, applyMove };
}
