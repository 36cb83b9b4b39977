import type { CodeLocation } from '@spritefold/core';
import type { CompileProblem } from '@spritefold/engine';
import { useEffect, useState } from 'react';

import { useProjectGetter } from '../../stores/useProject';
import { findFirstProblem } from './findFirstProblem';

const RECHECK_DELAY_MS = 700;

export interface CheckResult {
  /** The text that was checked. */
  code: string;
  problem?: CompileProblem;
}

interface CodeCheck {
  /** Undefined before a check, and once code without problems has been edited. */
  result?: CheckResult;
  runCheck: () => CompileProblem | undefined;
}

/** A reported problem is checked again in each pause in typing, until it is gone. */
export function useCodeCheck(location: CodeLocation, code: string): CodeCheck {
  const getProject = useProjectGetter();
  const [result, setResult] = useState<CheckResult>();
  const isOutdated = result !== undefined && result.code !== code;
  if (isOutdated && !result.problem) setResult(undefined);

  useEffect(() => {
    if (!isOutdated) return undefined;
    const timer = setTimeout(
      () => setResult({ code, problem: findFirstProblem(getProject(), location) }),
      RECHECK_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isOutdated, code, location, getProject]);

  function runCheck(): CompileProblem | undefined {
    const problem = findFirstProblem(getProject(), location);
    setResult({ code, problem });
    return problem;
  }

  return { result, runCheck };
}
