import type { Account } from '@/dev/demo/apiClient';

/** The server's rows of a project, by plural entity name. */
export async function pullRows(account: Account, projectId: string) {
  const { data } = await account.http.get(`/projects/${projectId}/sync?since=0`);
  return data.changes;
}
