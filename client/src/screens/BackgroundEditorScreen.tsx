import { BackgroundEditor } from '../components/backgroundEditor';
import { BackgroundHeader } from '../components/backgroundEditor/BackgroundHeader';
import { RemovedState } from '../components/resources';
import { Screen } from '../components/shared';
import type { ScreenProps } from '../navigation/routes';
import { useResource } from '../stores/useProject';

export function BackgroundEditorScreen({ route }: ScreenProps<'BackgroundEditor'>) {
  const background = useResource('backgrounds', route.params.backgroundId);
  return (
    <Screen>
      {background ? (
        <>
          <BackgroundHeader background={background} />
          <BackgroundEditor background={background} />
        </>
      ) : (
        <RemovedState noun="background" />
      )}
    </Screen>
  );
}
