import accounts from '../accounts.json';
import type { BackendAddress } from '../runner/backend';
import { type AccountDetails, createInvitedAccount, createManagerAccount } from './accounts';
import { createProject, createRow } from './apiClient';
import { backdatePlans } from './backdatePlans';
import { getDateInDays } from './context';
import { fillFibreProject } from './fibreProject';
import { fillHeatProject, fillWaterProject } from './smallProjects';

export type DemoRole = 'manager' | 'field' | 'viewer' | 'new_manager';

const DISPLAY_NAMES: Record<DemoRole, string> = {
  manager: 'Jana Weber',
  field: 'Tom Krüger',
  viewer: 'Petra Lang',
  new_manager: 'Noah Brandt',
};

export function getDemoAccount(role: DemoRole): AccountDetails {
  const account = accounts.find((entry) => entry.role === role);
  if (!account) {
    throw new Error(`dev/accounts.json has no account with role "${role}".`);
  }
  return { email: account.email, password: account.password, displayName: DISPLAY_NAMES[role] };
}

/** Loads the demo through the API into an empty database. */
export async function loadDemo(backend: BackendAddress): Promise<void> {
  const [manager] = await Promise.all([
    createManagerAccount(backend, getDemoAccount('manager')),
    createManagerAccount(backend, getDemoAccount('new_manager')),
  ]);
  const projectId = await createProject(manager, {
    name: 'Fibre Nordstadt',
    sector: 'fibre',
    status: 'active',
    description: 'Fibre to the home for the north of Lindenau, funded by the municipality.',
    startDate: getDateInDays(-45),
    endDate: getDateInDays(180),
  });
  const invite = (role: 'field' | 'viewer', details: AccountDetails) =>
    createInvitedAccount(backend, { manager, projectId, role }, details);
  const [crewLeader, splicer, viewer] = await Promise.all([
    invite('field', getDemoAccount('field')),
    invite('field', {
      ...getDemoAccount('field'),
      email: 'mira@trenchline.example',
      displayName: 'Mira Sommer',
    }),
    invite('viewer', getDemoAccount('viewer')),
  ]);
  const team = { manager, crewLeader, splicer, viewer };
  await fillFibreProject({ projectId, ...team });

  const waterProjectId = await createProject(manager, {
    name: 'Mühlenweg water main',
    sector: 'water',
    status: 'active',
    startDate: getDateInDays(-14),
    endDate: getDateInDays(75),
  });
  await createRow(manager, waterProjectId, 'membership', {
    invitedEmail: crewLeader.email,
    role: 'field',
  });
  await fillWaterProject({ projectId: waterProjectId, ...team, splicer: crewLeader });

  const heatProjectId = await createProject(manager, {
    name: 'School heat network',
    sector: 'heat',
    status: 'planning',
    startDate: getDateInDays(60),
  });
  await fillHeatProject({ projectId: heatProjectId, ...team, crewLeader: manager });
  await backdatePlans(backend.serverEnvironment.DATABASE_URL!);
}
