import { Portal } from '@gorhom/portal';
import { type ReactElement, useEffect, useId, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ANIMATION_DURATION_MS } from '../theme/tokens';
import { OverlayLayer, type OverlayProps } from './OverlayLayer';

/**
 * The base of `Sheet` and `Dialog`. It mounts its content afresh on every opening, and keeps the
 * last open content on screen during the closing animation.
 */
export const Overlay = (props: OverlayProps): ReactElement | null => {
  const { isOpen } = props;
  const id = useId();
  const [openCount, setOpenCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(false);
  const [isMounted, setIsMounted] = useState(false);
  const lastOpenProps = useRef(props);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setIsMounted(true);
    setOpenCount(isOpen ? openCount + 1 : openCount);
  }

  useEffect(() => {
    if (isOpen) {
      lastOpenProps.current = props;
    }
  });

  useEffect(() => {
    if (!isMounted) {
      return;
    }
    Keyboard.dismiss();
    if (isOpen) {
      return;
    }
    const timer = setTimeout(() => setIsMounted(false), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isMounted, isOpen]);

  if (!isMounted) {
    return null;
  }
  const key = `${id}${openCount}`;
  return (
    <Portal key={key}>
      <OverlayLayer key={key} {...(isOpen ? props : lastOpenProps.current)} isOpen={isOpen} />
    </Portal>
  );
};
