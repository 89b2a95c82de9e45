import { useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';

/** `isDenied` is set by a refused request, and cleared on return from the settings with a grant. */
export function useMicrophonePermission() {
  const { recorder, lifecycle } = useAdapters();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isDenied) {
      return;
    }
    return lifecycle.subscribe(async () => {
      if (await recorder.hasPermission().catch(() => false)) {
        setIsDenied(false);
      }
    });
  }, [isDenied, lifecycle, recorder]);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await recorder.requestPermission();
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, requestPermission };
}
