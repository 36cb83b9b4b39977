import { RoomEditor } from '../components/roomEditor';
import { Screen } from '../components/shared';
import type { ScreenProps } from '../navigation/routes';

export function RoomEditorScreen({ route }: ScreenProps<'RoomEditor'>) {
  return (
    <Screen>
      <RoomEditor {...route.params} />
    </Screen>
  );
}
