import { ProjectHub } from '../components/hub';
import { HubButtons } from '../components/hub/HubButtons';
import { HubHeader } from '../components/hub/HubHeader';
import { Screen } from '../components/shared';
import { TutorialCard } from '../components/tutorial';

export function ProjectHubScreen() {
  return (
    <Screen>
      <HubHeader />
      <TutorialCard />
      <ProjectHub />
      <HubButtons />
    </Screen>
  );
}
