import { ResourceList } from '../components/resourceList';
import { Screen } from '../components/shared';
import type { ScreenProps } from '../navigation/routes';

export function ResourceListScreen({ route }: ScreenProps<'ResourceList'>) {
  return (
    <Screen>
      <ResourceList type={route.params.resourceType} />
    </Screen>
  );
}
