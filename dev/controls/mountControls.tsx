import { createRoot } from 'react-dom/client';

import { PreviewPage } from './PreviewPage';

export const mountControls = (root: HTMLElement): void => {
  // Only the frame applies a setup hash, and only once. The query makes the frame's URL differ
  // from this page's, which a browser requires of a nested page.
  const frameUrl = `/?frame${window.location.hash}`;
  window.history.replaceState(null, '', '/');
  createRoot(root).render(<PreviewPage frameUrl={frameUrl} />);
};
