import { type RouteProp, StackActions, useRoute } from '@react-navigation/native';
import type { Project, TutorialCheck } from '@spritefold/core';

import { type RouteName, type RouteParams, useAppNavigation } from '../../navigation/routes';
import { findStepRoute } from './stepRoute';

type CurrentRoute = {
  [Name in RouteName]: RouteProp<RouteParams, Name> & { params: RouteParams[Name] };
}[RouteName];

/** Returns a function that opens the screen for `check`; undefined if this is that screen. */
export function useShowStep(project: Project, check: TutorialCheck): (() => void) | undefined {
  const navigation = useAppNavigation();
  const currentRoute = useRoute<CurrentRoute>();
  const route = findStepRoute(project, check, currentRoute);
  if (!route) return undefined;

  return () => {
    if (!navigation.isFocused()) return;
    if (route.name === 'ProjectHub') {
      navigation.popTo('ProjectHub');
    } else if (route.name === 'Play' || currentRoute.name === 'ProjectHub') {
      navigation.dispatch(StackActions.push(route.name, route.params));
    } else {
      // Otherwise Back would revisit the editor of every earlier step.
      navigation.dispatch(StackActions.replace(route.name, route.params));
    }
  };
}
