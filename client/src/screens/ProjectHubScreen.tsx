import { ProjectHub } from '../components/hub';
import { HubButtons } from '../components/hub/HubButtons';
import { HubHeader } from '../components/hub/HubHeader';
import { Screen } from '../components/shared';

export function ProjectHubScreen() {
  return (
    <Screen>
      <HubHeader />
      <ProjectHub />
      <HubButtons />
    </Screen>
  );
}
