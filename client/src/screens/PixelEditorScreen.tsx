import { PixelEditor } from '../components/pixelEditor';
import { Screen } from '../components/shared';
import type { ScreenProps } from '../navigation/routes';

export function PixelEditorScreen({ route }: ScreenProps<'PixelEditor'>) {
  return (
    <Screen>
      <PixelEditor {...route.params} />
    </Screen>
  );
}
