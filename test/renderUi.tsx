import '../src/features/localisation/i18n';

import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { ServicesContext } from '../src/shared/services/ServicesContext';
import { UiProviders } from '../src/shared/ui/UiProviders';
import { createFakeServices } from './fakes/createFakeServices';

/** Renders design system components, which need services and overlays but no store. */
export const renderUi = (element: ReactElement, services = createFakeServices()) =>
  render(element, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>
        <UiProviders>{children}</UiProviders>
      </ServicesContext>
    ),
  });
