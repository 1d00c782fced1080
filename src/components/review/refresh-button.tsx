import type { ReactElement } from 'react';
import type { Heater } from '@/db/heater';
import { useAppSelector } from '@/db/store/hooks';
import { selectHeaters } from '@/db/store/selectors';
import { Button } from '../ui/button';

interface Props {
  listed: Heater[];
  onPress: () => void;
}

/** Appears once the list no longer matches the notebook. */
export function RefreshButton({ listed, onPress }: Props): ReactElement | null {
  const outdated = useAppSelector((state) => selectHeaters(state) !== listed);
  return outdated ? (
    <Button label="Tidy list" kind="quiet" icon="refresh" onPress={onPress} />
  ) : null;
}
