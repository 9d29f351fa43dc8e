import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Banner, Button, confirmAction, Sheet, showToast } from '@/components/ui';
import type { Member } from '@/db/queries/members';
import { ROLES } from '@/domain/entities';
import { useFormatter } from '@/hooks/useFormatter';
import { useMemberSyncTimes } from '@/hooks/useMembers';
import { useUserServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { getMemberEmail, getMemberName } from './memberName';
import { RoleField } from './RoleField';

const roleSchema = z.object({ role: z.enum(ROLES) });

function useRemovalTexts(member: Member, isSelf: boolean) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const { data: syncTimes, isLoading } = useMemberSyncTimes(member.projectId);
  const name = getMemberName(member);

  function describeLastSync(): string {
    const lastSyncedAt = syncTimes?.get(member.id);
    if (lastSyncedAt === undefined) return t('members.removal.unknownSync');
    if (lastSyncedAt === null) return t('members.removal.neverSynced');
    return t('members.removal.lastSynced', { time: formatDayAndTime(lastSyncedAt) });
  }

  if (isSelf) {
    return {
      action: t('members.leave.action'),
      title: t('members.leave.title'),
      message: t('members.leave.message'),
    };
  }
  if (member.state === 'invited') {
    return {
      action: t('members.withdrawal.action'),
      title: t('members.withdrawal.title', { name }),
      result: t('members.withdrawal.withdrawn'),
    };
  }
  return {
    action: t('members.removal.action'),
    title: t('members.removal.title', { name }),
    message: `${describeLastSync()} ${t('members.removal.consequence')}`,
    result: t('members.removal.removed'),
    isLoading,
  };
}

interface MemberSheetProps {
  member: Member;
  isLastManager: boolean;
  onClose(): void;
}

export function MemberSheet({ member, isLastManager, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { writer, userId } = useUserServices();
  const isSelf = member.userId === userId;
  const removal = useRemovalTexts(member, isSelf);
  const { control, formState, handleSubmit, setError } = useZodForm(roleSchema, {
    role: member.role,
  });
  const errorMessage = formState.errors.root?.message;

  function applyChange(write: () => void, result: string | undefined) {
    try {
      write();
      if (result) showToast(result);
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  function confirmOwnRoleChange() {
    return confirmAction({
      title: t('members.ownRole.title'),
      message: t('members.ownRole.message'),
      confirmLabel: t('members.saveRole'),
    });
  }

  const saveRole = handleSubmit(async (changes) => {
    if (isSelf && !(await confirmOwnRoleChange())) return;
    applyChange(() => writer.update('membership', member.id, changes), t('members.roleChanged'));
  });

  async function requestRemoval() {
    const { title, message, action, result } = removal;
    if (await confirmAction({ title, message, confirmLabel: action, destructive: true })) {
      applyChange(() => writer.remove('membership', member.id), result);
    }
  }

  return (
    <Sheet
      visible
      title={getMemberName(member)}
      subtitle={member.state === 'active' ? getMemberEmail(member) : t('members.section.invited')}
      onClose={onClose}
    >
      {isLastManager ? (
        <Banner tone="primary" message={t('errors.last_manager')} />
      ) : (
        <>
          <RoleField control={control} name="role" />
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <View className="gap-2.5">
            <Button
              label={t('members.saveRole')}
              disabled={!formState.isDirty}
              onPress={saveRole}
            />
            <Button
              variant="dangerTinted"
              icon="person-remove-outline"
              label={removal.action}
              loading={removal.isLoading}
              onPress={requestRemoval}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
