import { Sheet } from '../shared';
import { CALCULATION_OPTIONS } from './expressionTerms';
import { OptionSection } from './OptionSection';
import { VariableSections } from './VariableSections';

interface ExpressionPickerSheetProps {
  isOpen: boolean;
  title: string;
  objectId: string | undefined;
  onSelect: (term: string) => void;
  onClose: () => void;
}

export function ExpressionPickerSheet({
  objectId,
  onSelect,
  ...sheetProps
}: ExpressionPickerSheetProps) {
  function selectTerm(term: string): void {
    sheetProps.onClose();
    onSelect(term);
  }

  return (
    <Sheet {...sheetProps} subtitle="Worked out while the game runs.">
      <OptionSection title="Calculations" options={CALCULATION_OPTIONS} onSelect={selectTerm} />
      <VariableSections objectId={objectId} onSelect={selectTerm} />
    </Sheet>
  );
}
