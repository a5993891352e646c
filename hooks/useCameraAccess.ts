import { useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useRef } from 'react';
import { loadQrDecoder } from '@/device/qrDecoder';

export interface CameraAccess {
  state: 'starting' | 'ready' | 'denied' | 'failed';
  retry(): void;
}

/** After a refusal it does not ask again, but looks whenever the user comes back, as from Settings. */
export function useCameraAccess(): CameraAccess {
  const wasDenied = useRef(false);
  const { data, error, refetch } = useQuery({
    queryKey: ['camera'],
    gcTime: 0,
    refetchOnWindowFocus: ({ state }) => state.data !== 'ready',
    staleTime: ({ state }) => (state.data === 'ready' ? 'static' : 0),
    async queryFn() {
      const check = wasDenied.current
        ? Camera.getCameraPermissionsAsync
        : Camera.requestCameraPermissionsAsync;
      wasDenied.current = !(await check()).granted;
      if (wasDenied.current) return 'denied';
      await loadQrDecoder();
      return 'ready';
    },
  });
  return { state: error ? 'failed' : (data ?? 'starting'), retry: () => void refetch() };
}
