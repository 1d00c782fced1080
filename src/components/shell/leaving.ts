import { AppState } from 'react-native';

export interface LeavingHandlers {
  onLeave: () => void;
  /** Lets a browser ask before it closes the page. */
  wouldLoseWork: () => boolean;
}

/** Returns the function that stops watching. */
export function watchLeaving({ onLeave }: LeavingHandlers): () => void {
  // The iOS app switcher, where a user can kill the app, reports "inactive".
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') onLeave();
  });
  return () => subscription.remove();
}
