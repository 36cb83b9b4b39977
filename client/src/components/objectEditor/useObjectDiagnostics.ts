import { useIsFocused } from '@react-navigation/native';
import type { GameObject, Project } from '@spritefold/core';
import { useEffect, useState } from 'react';

import { useProject, useProjectGetter } from '../../stores/useProject';
import { type ActionProblems, findActionProblems } from './actionProblems';
import { isObjectInGame } from './objectUsage';

/** A check waits for a pause in typing, so that it neither slows nor flags unfinished text. */
const CHECK_DELAY_MS = 400;

interface ObjectDiagnostics {
  problems: ActionProblems;
  isInGame: boolean;
}

function checkObject(project: Project, object: GameObject): ObjectDiagnostics {
  return {
    problems: findActionProblems(project, object),
    isInGame: isObjectInGame(project, object.id),
  };
}

/** Runs the checks that read the whole project. They pause while another screen covers this one. */
export function useObjectDiagnostics(object: GameObject): ObjectDiagnostics {
  const isFocused = useIsFocused();
  const getProject = useProjectGetter();
  const project = useProject((currentProject) => (isFocused ? currentProject : undefined));
  const [diagnostics, setDiagnostics] = useState(() => checkObject(getProject(), object));

  useEffect(() => {
    if (!project) return undefined;
    const timer = setTimeout(() => setDiagnostics(checkObject(project, object)), CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [project, object]);

  return diagnostics;
}
