import { ReleaseNotes } from '../components/releaseNotes';
import { Header, Screen } from '../components/shared';

export function ReleaseNotesScreen() {
  return (
    <Screen>
      <Header title="Release notes" />
      <ReleaseNotes />
    </Screen>
  );
}
