/**
 * Runs `step` until it settles, `timeoutMs` elapses or `parentSignal` aborts. The step's own signal then aborts, which
 * releases whatever it acquired.
 */
export async function runStep<Result>(
  parentSignal: AbortSignal,
  timeoutMs: number,
  step: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  parentSignal.throwIfAborted();
  const controller = new AbortController();
  const abortStep = (): void => controller.abort();
  const timer = setTimeout(abortStep, timeoutMs);
  parentSignal.addEventListener('abort', abortStep);

  try {
    return await new Promise<Result>((resolve, reject) => {
      controller.signal.addEventListener('abort', () => reject(new Error(`Step aborted or exceeded ${timeoutMs} ms`)));
      step(controller.signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    parentSignal.removeEventListener('abort', abortStep);
    abortStep();
  }
}
