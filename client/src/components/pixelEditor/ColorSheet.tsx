import { Button, ColorField, Sheet } from '../shared';
import { ColorMixer } from './ColorMixer';

interface ColorSheetProps {
  isOpen: boolean;
  color: string;
  onChange: (color: string) => void;
  onClose: () => void;
}

export function ColorSheet({ isOpen, color, onChange, onClose }: ColorSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      title="More colours"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ColorMixer color={color} onChange={onChange} />
      <ColorField label="Colour" value={color} onChange={onChange} />
    </Sheet>
  );
}
