import { usePortal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  type ReactElement,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { ANIMATION_DURATION_MS } from '../theme/tokens';
import { OverlayLayer, type OverlayProps } from './OverlayLayer';

/**
 * `Portal` of @gorhom/portal forwards its children in a passive effect. A controlled text input
 * then receives a stale value and drops keystrokes, so this uses a layout effect.
 */
const OverlayPortal = (props: OverlayProps): null => {
  const id = useId();
  const { updatePortal, removePortal } = usePortal();
  const navigation = useContext(NavigationContext);
  const lastOpenProps = useRef(props);

  useLayoutEffect(() => {
    if (props.isOpen) {
      lastOpenProps.current = props;
    }
    updatePortal(
      id,
      <NavigationContext key={id} value={navigation}>
        <OverlayLayer {...lastOpenProps.current} isOpen={props.isOpen} />
      </NavigationContext>,
    );
  }, [id, navigation, props, updatePortal]);

  useLayoutEffect(() => () => removePortal(id), [id, removePortal]);

  return null;
};

/**
 * The base of `Sheet` and `Dialog`. It mounts its content afresh on every opening, and keeps the
 * last open content on screen during the closing animation.
 */
export const Overlay = (props: OverlayProps): ReactElement | null => {
  const { isOpen } = props;
  const [phase, setPhase] = useState<'closed' | 'closing' | 'open'>('closed');
  const [openCount, setOpenCount] = useState(0);

  if (isOpen && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  } else if (!isOpen && phase === 'open') {
    setPhase('closing');
  }

  useEffect(() => {
    if (phase !== 'closing') {
      return;
    }
    const timer = setTimeout(() => setPhase('closed'), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  // A layout effect runs before the content mounts, so an input with `autoFocus` keeps its focus.
  useLayoutEffect(() => {
    if (phase !== 'closed') {
      Keyboard.dismiss();
    }
  }, [phase]);

  return phase === 'closed' ? null : <OverlayPortal key={openCount} {...props} />;
};
