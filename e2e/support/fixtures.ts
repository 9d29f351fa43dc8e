import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  type AccountDetails,
  createInvitedAccount,
  createManagerAccount,
  signInToApi,
} from '@/dev/demo/accounts';
import { type Account, createProject, createRows, deleteRow } from '@/dev/demo/apiClient';
import { PREVIEW_STORAGE_KEY, type PreviewSettings } from '@/dev/preview/previewSettings';

import { getEnvironment } from './environment';
import { type Credentials, launchApp, signIn } from './phone';

export interface Team {
  manager: Account;
  field: Account;
  viewer: Account;
}

interface TestFixtures {
  /** A manager, a field user and a viewer. Their projects are deleted after the test. */
  team: Team;
  /** An empty fibre project of which all of `team` are members. */
  project: { id: string; name: string };
  /** Starts the app on a new phone, signed in if `account` is given. */
  openPhone: (account?: Credentials, settings?: Partial<PreviewSettings>) => Promise<Page>;
}

export function createAccountDetails(displayName: string): AccountDetails {
  const localPart = `${displayName.split(' ')[0]?.toLowerCase()}.${randomUUID().slice(0, 4)}`;
  return { email: `${localPart}@trenchline.example`, password: randomUUID(), displayName };
}

async function deleteProjects(manager: Account) {
  const { data: projects } = await manager.http.get('/projects');
  for (const project of projects.filter(({ role }: { role: string }) => role === 'manager')) {
    await deleteRow(manager, project.id, 'project', project);
  }
}

async function createTeam(): Promise<Team> {
  const environment = getEnvironment();
  const manager = await createManagerAccount(environment, createAccountDetails('Jana Weber'));
  const projectId = await createProject(manager, {
    name: 'Invitations',
    sector: 'other',
    startDate: '2027-01-04',
  });
  const invite = (role: 'field' | 'viewer', displayName: string) =>
    createInvitedAccount(
      environment,
      { manager, projectId, role },
      createAccountDetails(displayName),
    );
  const [field, viewer] = await Promise.all([
    invite('field', 'Tom Krüger'),
    invite('viewer', 'Petra Lang'),
  ]);
  await deleteProjects(manager);
  return { manager, field, viewer };
}

export const test = base.extend<TestFixtures, { workerTeam: Team }>({
  workerTeam: [async ({}, provide) => provide(await createTeam()), { scope: 'worker' }],

  async team({ workerTeam }, provide) {
    // Access tokens expire during a long run, so each test signs in again.
    const environment = getEnvironment();
    const [manager, field, viewer] = await Promise.all([
      signInToApi(environment, workerTeam.manager),
      signInToApi(environment, workerTeam.field),
      signInToApi(environment, workerTeam.viewer),
    ]);
    await provide({ manager, field, viewer });
    await deleteProjects(manager);
  },

  async project({ team }, provide) {
    const name = 'Fibre Südstadt';
    const id = await createProject(team.manager, {
      name,
      sector: 'fibre',
      status: 'active',
      startDate: '2027-01-04',
    });
    await createRows(team.manager, id, 'membership', [
      { invitedEmail: team.field.email, role: 'field' },
      { invitedEmail: team.viewer.email, role: 'viewer' },
    ]);
    await provide({ id, name });
  },

  async openPhone({ browser }, provide) {
    const { apiUrl, toolsUrl, previewUrl } = getEnvironment();
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (account, settings = {}) => {
      const localStorage = [
        { name: PREVIEW_STORAGE_KEY, value: JSON.stringify(settings) },
        { name: 'trenchline-preview-api', value: apiUrl },
        { name: 'trenchline-preview-tools', value: toolsUrl },
      ];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await launchApp(page);
      if (account) {
        await signIn(page, account);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
