import { createRoot } from 'react-dom/client';

export const mountControls = (root: HTMLElement): void =>
  createRoot(root).render(<iframe title="Kinday" src="/" width={390} height={844} />);
