import { useEffect, useEffectEvent, useState } from 'react';
import type { PhotoUploads } from '../utils/photoDraft';

/** For a form that is sent while its photos are on their way: after `wait`, `resend` is called once none is. */
export function useUploadWait({ uploading }: PhotoUploads, resend: () => void): { waiting: boolean; wait: () => void } {
  const [waiting, setWaiting] = useState(false);
  const resume = useEffectEvent(() => {
    setWaiting(false);
    resend();
  });
  useEffect(() => {
    if (waiting && !uploading) resume();
  }, [waiting, uploading]);
  return { waiting, wait: () => setWaiting(true) };
}
