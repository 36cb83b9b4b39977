import { useStore } from 'zustand';

import type { RoomSession } from '../../editing/room/RoomSession';
import { formatCount } from '../../text/formatting';
import { Button, Sheet } from '../shared';
import { SelectionForm } from './SelectionForm';

interface SelectionSheetProps {
  isOpen: boolean;
  session: RoomSession;
  onClose: () => void;
}

export function SelectionSheet({ isOpen, session, onClose }: SelectionSheetProps) {
  const selection = useStore(session.store, (state) => state.selection);
  const isMultiple = selection.length > 1;
  return (
    <Sheet
      isOpen={isOpen && selection.length > 0}
      title={isMultiple ? formatCount(selection.length, 'instance') : 'This instance'}
      subtitle={isMultiple ? 'Changes apply to all of them.' : 'One placed copy of an object.'}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <SelectionForm roomId={session.layout.room.id} selection={selection} onLeave={onClose} />
    </Sheet>
  );
}
