import { useRef, useState, type ReactElement } from 'react';
import type { ExportFile } from '@/db/export';
import { Notice } from '../ui/notice';
import { showToast } from '../ui/toast';
import { copyText } from './clipboard';
import { shareFile } from './share-file';

// A download is over before the second tap of a double tap lands.
const DOUBLE_TAP_MS = 700;

interface HandOff {
  copy: (text: string, confirmation: string) => Promise<void>;
  share: () => Promise<void>;
  /** Offers Share after a copy has failed. */
  fallback: ReactElement | null;
}

export function useHandOff(makeFile: () => ExportFile): HandOff {
  const [copyFailed, setCopyFailed] = useState(false);
  const sharing = useRef(false);

  async function copy(text: string, confirmation: string): Promise<void> {
    try {
      await copyText(text);
      setCopyFailed(false);
      showToast(confirmation);
    } catch {
      setCopyFailed(true);
    }
  }

  async function share(): Promise<void> {
    if (sharing.current) return;
    sharing.current = true;
    try {
      if (!(await shareFile(makeFile()))) showToast('Sharing is not available on this device');
    } catch {
      showToast('Could not share the file — try again');
    }
    setTimeout(() => (sharing.current = false), DOUBLE_TAP_MS);
  }

  const fallback = copyFailed ? (
    <Notice message="Could not copy. Share it as a file instead." action="Share" onPress={share} />
  ) : null;
  return { copy, share, fallback };
}
