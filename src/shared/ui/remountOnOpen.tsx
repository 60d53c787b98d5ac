import { type ComponentType, type ReactElement, useState } from 'react';

/** Mounts a sheet afresh on each opening, so that a form which it owns starts from its defaults. */
export const remountOnOpen = <Props extends { isOpen: boolean }>(
  Component: ComponentType<Props>,
): ComponentType<Props> =>
  function RemountedOnOpen(props: Props): ReactElement | null {
    const [{ wasOpen, openCount }, setState] = useState({ wasOpen: false, openCount: 0 });
    if (props.isOpen !== wasOpen) {
      setState({ wasOpen: props.isOpen, openCount: openCount + Number(props.isOpen) });
    }
    return openCount > 0 ? <Component key={openCount} {...props} /> : null;
  };
