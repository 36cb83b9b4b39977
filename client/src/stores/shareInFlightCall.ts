/** Returns a function that runs `task`, or joins the run that has not settled yet. */
export function shareInFlightCall(task: () => Promise<void>): () => Promise<void> {
  let inFlightCall: Promise<void> | undefined;
  return () => {
    inFlightCall ??= task().finally(() => {
      inFlightCall = undefined;
    });
    return inFlightCall;
  };
}
