import type { ReactElement } from 'react';

export const MemberSwitcher = (_props: { isOnGradient?: boolean }): ReactElement | null => null;
