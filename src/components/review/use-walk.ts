import { useCallback, useState } from 'react';
import { useAppSelector } from '@/db/store/hooks';
import { selectOpenId } from '@/db/store/selectors';

interface Walk {
  /** The heater that "Next missing detail" last led to, until the next `restart`. */
  reachedId: string | undefined;
  editing: boolean;
  /** `tappedId` is a heater that the user opened from the list, which is no step of the walk. */
  restart: (tappedId?: string) => void;
}

export function useWalk(): Walk {
  const openId = useAppSelector((state) => selectOpenId(state, 'review'));
  const [walk, setWalk] = useState({ lastId: openId, walked: false });
  if (openId && openId !== walk.lastId) setWalk({ lastId: openId, walked: true });
  const restart = useCallback(
    (tappedId?: string) => setWalk({ lastId: tappedId, walked: false }),
    [],
  );
  return {
    reachedId: walk.walked ? walk.lastId : undefined,
    editing: openId !== undefined,
    restart,
  };
}
