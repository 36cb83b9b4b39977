import { Sheet } from '../../shared';
import type { Snippet } from '../editing/typing';
import { FunctionList } from './FunctionList';

interface FunctionSheetProps {
  isOpen: boolean;
  onInsert: (snippet: Snippet) => void;
  onClose: () => void;
}

export function FunctionSheet({ isOpen, onInsert, onClose }: FunctionSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      layout="list"
      title="Functions"
      subtitle="Tap for an example, or + to insert."
      onClose={onClose}
    >
      <FunctionList onInsert={onInsert} />
    </Sheet>
  );
}
