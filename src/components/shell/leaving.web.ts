import type { LeavingHandlers } from './leaving';

export function watchLeaving({ onLeave, wouldLoseWork }: LeavingHandlers): () => void {
  const watch = new AbortController();
  const options = { signal: watch.signal };
  document.addEventListener('visibilitychange', onLeave, options);
  window.addEventListener('pagehide', onLeave, options);
  window.addEventListener(
    'beforeunload',
    (event) => {
      onLeave();
      if (wouldLoseWork()) event.preventDefault();
    },
    options,
  );
  return () => watch.abort();
}
