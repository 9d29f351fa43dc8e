import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ConfirmHost } from '@/components/ui';
import type { Role } from '@/domain/entities';
import { CurrentProjectContext } from '@/hooks/useCurrentProject';
import { useProject } from '@/hooks/useProjects';
import { ServicesContext } from '@/hooks/useServices';
import '@/i18n';
import type { Services } from '@/services/createServices';

import { createSignedInServices, disposeAfterTest } from './services';
import { createTestDevice, type TestDevice } from './testDevice';

interface ScreenContext {
  device: TestDevice;
  services: Services;
  /** Provides the current project, as the routes under /projects/[projectId] do. */
  projectId?: string;
}

/** A signed-in user with one project, on a test device. */
export function createScreenContext(role: Role = 'manager') {
  return createSignedInServices({ device: disposeAfterTest(createTestDevice()), role });
}

function ProjectProvider({ projectId, children }: PropsWithChildren<{ projectId: string }>) {
  const { data: project } = useProject(projectId);
  return project && <CurrentProjectContext value={project}>{children}</CurrentProjectContext>;
}

/** Renders `screen` inside the providers of the root layout. Query it with `findBy`. */
export function renderScreen(screen: ReactElement, { device, services, projectId }: ScreenContext) {
  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={{ device, services }}>
        <device.safeArea.Provider>
          <QueryClientProvider client={services.queryClient}>
            <ConfirmHost>
              {projectId ? (
                <ProjectProvider projectId={projectId}>{children}</ProjectProvider>
              ) : (
                children
              )}
            </ConfirmHost>
          </QueryClientProvider>
        </device.safeArea.Provider>
      </ServicesContext>
    );
  }
  return render(screen, { wrapper: Providers });
}
