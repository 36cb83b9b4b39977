import { GameExport } from '../components/export';
import { Header, Screen } from '../components/shared';
import { useProject } from '../stores/useProject';

export function ExportScreen() {
  const projectName = useProject((project) => project.name);
  return (
    <Screen>
      <Header title="Export" subtitle={projectName} />
      <GameExport />
    </Screen>
  );
}
