import { CodeEditor } from '../components/codeEditor';
import { Screen } from '../components/shared';
import type { ScreenProps } from '../navigation/routes';

export function CodeEditorScreen({ route }: ScreenProps<'CodeEditor'>) {
  return (
    <Screen>
      <CodeEditor location={route.params.location} line={route.params.line} />
    </Screen>
  );
}
