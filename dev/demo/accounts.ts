import axios from 'axios';
import { setTimeout as sleep } from 'node:timers/promises';

import { type BackendAddress, runServerCommand } from '../runner/backend';
import type { ReceivedMail } from '../tools/mailbox';
import { type Account, createAccountClient, createRow } from './apiClient';

const MAIL_TIMEOUT_MS = 60_000;

export interface AccountDetails {
  email: string;
  password: string;
  displayName: string;
}

export async function createManagerAccount(
  backend: BackendAddress,
  details: AccountDetails,
): Promise<Account> {
  const { email, password, displayName } = details;
  await runServerCommand(
    backend.serverEnvironment,
    ['trenchline', 'create-manager', email, '--name', displayName, '--password-stdin'],
    password,
  );
  return signInToApi(backend, details);
}

export async function signInToApi(
  backend: BackendAddress,
  { email, password }: Pick<AccountDetails, 'email' | 'password'>,
): Promise<Account> {
  const { data } = await axios.post(`${backend.apiUrl}/auth/login`, { email, password });
  const { id, displayName } = data.user;
  const http = createAccountClient(backend.apiUrl, data.accessToken);
  return { id, email, password, displayName, http };
}

/** Returns the link of the recipient's mail number `mailIndex`, once it has arrived. */
export async function waitForMailLink(
  backend: BackendAddress,
  email: string,
  mailIndex = 0,
): Promise<URL> {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const { data: mails } = await axios.get<ReceivedMail[]>(`${backend.toolsUrl}/mail`, {
      params: { to: email },
    });
    const link = mails[mailIndex]?.link;
    if (link) {
      return new URL(link);
    }
    await sleep(100);
  }
  throw new Error(`Mail ${mailIndex} to ${email} did not arrive within ${MAIL_TIMEOUT_MS} ms.`);
}

/** Creates an account as its owner would: invitation, link from the mail, name and password. */
export async function createInvitedAccount(
  backend: BackendAddress,
  invitation: { manager: Account; projectId: string; role: 'manager' | 'field' | 'viewer' },
  details: AccountDetails,
): Promise<Account> {
  const { manager, projectId, role } = invitation;
  await createRow(manager, projectId, 'membership', { invitedEmail: details.email, role });
  const link = await waitForMailLink(backend, details.email);
  const { data } = await axios.post(`${backend.apiUrl}/auth/magic/verify`, {
    code: link.searchParams.get('code'),
  });
  const http = createAccountClient(backend.apiUrl, data.accessToken);
  await http.patch('/me', { displayName: details.displayName });
  await http.put('/me/password', { newPassword: details.password });
  return { ...details, id: data.user.id, http };
}
