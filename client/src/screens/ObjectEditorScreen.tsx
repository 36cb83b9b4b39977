import { ObjectEditor } from '../components/objectEditor';
import { EditorHeader, RemovedState } from '../components/resources';
import { Screen } from '../components/shared';
import type { ScreenProps } from '../navigation/routes';
import { useResource } from '../stores/useProject';

export function ObjectEditorScreen({ route }: ScreenProps<'ObjectEditor'>) {
  const { objectId, eventKey, actionId } = route.params;
  const object = useResource('objects', objectId);
  return (
    <Screen>
      {object ? (
        <>
          <EditorHeader type="objects" resource={object} />
          <ObjectEditor object={object} initialEventKey={eventKey} initialActionId={actionId} />
        </>
      ) : (
        <RemovedState noun="object" />
      )}
    </Screen>
  );
}
