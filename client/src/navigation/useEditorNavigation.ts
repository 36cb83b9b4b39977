import { StackActions } from '@react-navigation/native';
import type { ProjectLocation, ResourceType } from '@spritefold/core';
import { useMemo } from 'react';

import { useProjectGetter } from '../stores/useProject';
import { getLocationRoute } from './locationRoutes';
import { useAppNavigation } from './routes';

interface EditorNavigation {
  /** Pushes the editor of `location`. */
  openLocation: (location: ProjectLocation, line?: number) => void;
  openResource: (resourceType: ResourceType, resourceId: string) => void;
  /** Plays the open project, from `roomId` if it is given. */
  playGame: (roomId?: string) => void;
}

export function useEditorNavigation(): EditorNavigation {
  const navigation = useAppNavigation();
  const getProject = useProjectGetter();

  return useMemo(() => {
    function openLocation(location: ProjectLocation, line?: number): void {
      // The first tap of a double tap has already pushed the editor.
      if (!navigation.isFocused()) return;
      const { name, params } = getLocationRoute(getProject(), location, line);
      navigation.dispatch(StackActions.push(name, params));
    }

    return {
      openLocation,
      openResource: (resourceType, resourceId) =>
        openLocation({ kind: 'resource', resourceType, resourceId }),
      playGame: (roomId) =>
        navigation.navigate('Play', { orientation: getProject().settings.orientation, roomId }),
    };
  }, [navigation, getProject]);
}
