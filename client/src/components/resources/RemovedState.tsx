import { useAppNavigation } from '../../navigation/routes';
import { capitalizeText } from '../../text/formatting';
import { Button, EmptyState, Header } from '../shared';
import { HistoryButtons } from './HistoryButtons';

interface RemovedStateProps {
  /** What the editor was showing, such as "sprite". */
  noun: string;
}

/** Replaces an editor whose subject was deleted, or removed by Undo. */
export function RemovedState({ noun }: RemovedStateProps) {
  const navigation = useAppNavigation();
  return (
    <>
      <Header title={capitalizeText(noun)}>
        <HistoryButtons />
      </Header>
      <EmptyState
        icon="delete-restore"
        title={`This ${noun} is gone`}
        message="Undo or Redo can bring it back."
      >
        <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    </>
  );
}
