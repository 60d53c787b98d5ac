import type { ReactElement, ReactNode } from 'react';

import type { PreviewPhone } from '../phone/PreviewPhone';

export type ControlsProps = { phone: PreviewPhone };

type ControlGroupProps = { title: string; children: ReactNode };

export const ControlGroup = ({ title, children }: ControlGroupProps): ReactElement => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);
