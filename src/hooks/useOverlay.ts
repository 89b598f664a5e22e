import { useState } from 'react';
import type { OverlayProps } from '../components/Overlay';

/** The visibility of one sheet or dialog. */
export function useOverlay(): { show: () => void; hide: () => void; props: OverlayProps } {
  const [isVisible, setIsVisible] = useState(false);
  const hide = () => setIsVisible(false);
  return { show: () => setIsVisible(true), hide, props: { isVisible, onDismiss: hide } };
}
