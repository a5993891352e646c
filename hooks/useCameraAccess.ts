import { useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useRef } from 'react';
import { loadQrDecoder } from '@/device/qrDecoder';

export interface CameraAccess {
  state: 'starting' | 'ready' | 'denied' | 'failed';
  retry(): void;
}

/** Asks once, then looks again whenever the user comes back, as from Settings. */
export function useCameraAccess(): CameraAccess {
  const hasAsked = useRef(false);
  const { data, error, refetch } = useQuery({
    queryKey: ['camera'],
    gcTime: 0,
    refetchOnWindowFocus: ({ state }) => state.data !== 'ready',
    staleTime: ({ state }) => (state.data === 'ready' ? 'static' : 0),
    async queryFn() {
      const check = hasAsked.current
        ? Camera.getCameraPermissionsAsync
        : Camera.requestCameraPermissionsAsync;
      hasAsked.current = true;
      if (!(await check()).granted) return 'denied';
      await loadQrDecoder();
      return 'ready';
    },
  });
  return { state: error ? 'failed' : (data ?? 'starting'), retry: () => void refetch() };
}
