import { Screen } from '../components/shared';
import { SoundEditor } from '../components/soundEditor';
import type { ScreenProps } from '../navigation/routes';

export function SoundEditorScreen({ route }: ScreenProps<'SoundEditor'>) {
  return (
    <Screen>
      <SoundEditor {...route.params} />
    </Screen>
  );
}
