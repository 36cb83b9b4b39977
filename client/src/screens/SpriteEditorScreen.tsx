import { describeResource } from '../components/resourceList/describeResource';
import { EditorHeader, RemovedState } from '../components/resources';
import { Screen } from '../components/shared';
import { SpriteEditor } from '../components/spriteEditor';
import type { ScreenProps } from '../navigation/routes';
import { useResource } from '../stores/useProject';

export function SpriteEditorScreen({ route }: ScreenProps<'SpriteEditor'>) {
  const sprite = useResource('sprites', route.params.spriteId);
  return (
    <Screen>
      {sprite ? (
        <>
          <EditorHeader
            type="sprites"
            resource={sprite}
            details={[describeResource('sprites', sprite)]}
          />
          <SpriteEditor sprite={sprite} />
        </>
      ) : (
        <RemovedState noun="sprite" />
      )}
    </Screen>
  );
}
