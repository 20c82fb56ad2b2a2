import { useEffect } from 'react';
import { onHardwareBack } from '../../services/device.service';

/** For steps outside the navigator, where Android's back button would leave the app. */
export function useHardwareBack(goBack: (() => void) | undefined): void {
  useEffect(() => goBack && onHardwareBack(goBack), [goBack]);
}
