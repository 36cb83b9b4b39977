import { CommonActions } from '@react-navigation/native';
import type { ProjectLocation } from '@spritefold/core';

import { getLocationRoute } from '../../navigation/locationRoutes';
import { useAppNavigation } from '../../navigation/routes';
import { useProjectGetter } from '../../stores/useProject';

interface PlayNavigation {
  exitGame: () => void;
  /** Leaves the game for the editor of `location`. */
  exitToLocation: (location: ProjectLocation, line?: number) => void;
}

export function usePlayNavigation(): PlayNavigation {
  const navigation = useAppNavigation();
  const getProject = useProjectGetter();

  // After the first tap of a double tap, the screen no longer has focus.
  return {
    exitGame() {
      if (navigation.isFocused()) navigation.goBack();
    },
    exitToLocation(location, line) {
      if (!navigation.isFocused()) return;
      const editorRoute = getLocationRoute(getProject(), location, line);
      navigation.dispatch((state) => {
        // An editor of the same kind is replaced, so that fixing one error after another does not
        // grow the navigation stack.
        const removedCount = state.routes.at(-2)?.name === editorRoute.name ? 2 : 1;
        const routes = [...state.routes.slice(0, -removedCount), editorRoute];
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      });
    },
  };
}
