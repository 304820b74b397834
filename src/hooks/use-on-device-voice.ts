import { useQuery } from '@tanstack/react-query';

import { findOnDeviceVoice } from '@/services/feedback/on-device-voice';

/** Resolves to the voice's identifier, or to null when the phone has no on-device voice. */
export function useOnDeviceVoice() {
    return useQuery({ queryKey: ['onDeviceVoice'], queryFn: findOnDeviceVoice });
}
