import { useProject } from '../../../stores/useProject';
import { ResourcePicture } from '../../resources/ResourcePicture';

export function ObjectPicture({ objectName }: { objectName: string }) {
  const objectId = useProject(({ objects }) => objects.find(({ name }) => name === objectName)?.id);
  return <ResourcePicture type="objects" id={objectId} height={32} />;
}
