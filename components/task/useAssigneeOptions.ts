import { useTranslation } from 'react-i18next';

import { getMemberName } from '@/components/members/memberName';
import type { Option } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { useUserName } from '@/hooks/useUserName';

/** Members who can report, plus the current assignee even if they no longer can. */
export function useAssigneeOptions(projectId: string, assigneeId: string | null = null): Option[] {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers(projectId);
  const name = useUserName(assigneeId);
  const options = members.flatMap((member) =>
    member.userId && (member.role !== 'viewer' || member.userId === assigneeId)
      ? { value: member.userId, label: getMemberName(member) }
      : [],
  );
  if (assigneeId && !options.some(({ value }) => value === assigneeId)) {
    options.push({ value: assigneeId, label: t('task.formerMember', { name }) });
  }
  return options;
}
