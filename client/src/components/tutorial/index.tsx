import { useProject } from '../../stores/useProject';
import { TutorialSteps } from './TutorialSteps';

/**
 * The current step of the open project's tutorial, if it has one. An editor puts it below its
 * header, where it takes its own space and so covers no control.
 */
export function TutorialCard() {
  const tutorial = useProject((project) => project.tutorial);
  return tutorial && <TutorialSteps tutorial={tutorial} />;
}
