import { type ReactNode, useState } from 'react';

import { useProjectGetter } from '../../stores/useProject';
import { ResourcePickerSheet } from './ResourcePickerSheet';

interface RoomChoiceOptions {
  title: string;
  subtitle?: string;
  onSelect: (roomId: string | undefined) => void;
}

interface RoomChoice {
  /** Asks which room, unless the project has only one. */
  chooseRoom: () => void;
  /** The caller renders it. */
  pickerElement: ReactNode;
}

export function useRoomChoice(options: RoomChoiceOptions): RoomChoice {
  const getProject = useProjectGetter();
  const [isOpen, setIsOpen] = useState(false);

  function chooseRoom(): void {
    const { rooms } = getProject();
    if (rooms.length === 1) options.onSelect(rooms[0].id);
    else setIsOpen(true);
  }

  const pickerElement = (
    <ResourcePickerSheet
      {...options}
      isOpen={isOpen}
      type="rooms"
      onClose={() => setIsOpen(false)}
    />
  );
  return { chooseRoom, pickerElement };
}
