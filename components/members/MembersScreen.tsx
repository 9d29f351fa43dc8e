import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagersOnlyScreen } from '@/components/navigation/ManagersOnlyScreen';
import {
  Avatar,
  Button,
  ErrorState,
  IconButton,
  ListRow,
  ListSection,
  ListSkeleton,
  Screen,
  ScreenScroll,
  showErrorToast,
  showToast,
  StackHeader,
  Text,
} from '@/components/ui';
import type { Member } from '@/db/queries/members';
import { ROLES } from '@/domain/entities';
import { getPermissions } from '@/domain/permissions';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useManualSync } from '@/hooks/useManualSync';
import { useMembers, useResendInvitation } from '@/hooks/useMembers';
import { useCurrentUser } from '@/hooks/useSession';

import { InvitationSheet } from './InvitationSheet';
import { getMemberEmail, getMemberName } from './memberName';
import { MemberSheet } from './MemberSheet';

const SECTIONS = [...ROLES, 'invited'] as const;

interface MemberRowProps {
  member: Member;
  onPress(): void;
}

function getSection({ state, role }: Member) {
  return state === 'invited' ? state : role;
}

function MemberRow({ member, onPress }: MemberRowProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const name = getMemberName(member);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={member.userId === user.id ? t('members.you', { name }) : name}
      subtitle={getMemberEmail(member)}
      onPress={onPress}
    />
  );
}

function InvitationRow({ member, onPress }: MemberRowProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useResendInvitation(member.projectId);
  const email = getMemberEmail(member);
  const role = t(`common.role.${member.role}`);
  const isSent = member.version > 0;

  function resendInvitation() {
    mutate(member.id, { onSuccess: () => showToast(t('members.resent')), onError: showErrorToast });
  }

  return (
    <ListRow
      icon="mail-outline"
      tone="warning"
      title={email}
      subtitle={isSent ? role : `${role} · ${t('members.notSent')}`}
      onPress={onPress}
      action={
        isSent && (
          <IconButton
            variant="tinted"
            icon="paper-plane-outline"
            label={t('members.resendTo', { email })}
            disabled={isPending}
            onPress={resendInvitation}
          />
        )
      }
    />
  );
}

export function MembersScreen() {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const { data: members = [], isPending, error, refetch } = useMembers(projectId);
  const refreshProps = useManualSync();
  const [isInviting, setIsInviting] = useState(false);
  const [openMemberId, setOpenMemberId] = useState<string | null>(null);
  const openMember = members.find(({ id }) => id === openMemberId);
  const managers = members.filter((member) => getSection(member) === 'manager');

  if (!getPermissions(role).canManage) return <ManagersOnlyScreen title={t('members.title')} />;

  function renderSection(section: (typeof SECTIONS)[number]) {
    const sectionMembers = members.filter((member) => getSection(member) === section);
    if (sectionMembers.length === 0) return null;
    const Row = section === 'invited' ? InvitationRow : MemberRow;
    return (
      <ListSection
        key={section}
        title={`${t(`members.section.${section}`)} · ${sectionMembers.length}`}
      >
        {sectionMembers.map((member) => (
          <Row key={member.id} member={member} onPress={() => setOpenMemberId(member.id)} />
        ))}
      </ListSection>
    );
  }

  return (
    <Screen
      footer={
        <Button
          icon="person-add-outline"
          label={t('members.inviteTitle')}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <StackHeader title={t('members.title')} />
      <ScreenScroll bottomSpace={24} {...refreshProps}>
        {isPending && <ListSkeleton />}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {SECTIONS.map(renderSection)}
        {!isPending && !error && members.length <= 1 && (
          <Text variant="callout" color="muted" className="px-6 pt-2 text-center">
            {t('members.aloneHint')}
          </Text>
        )}
      </ScreenScroll>
      {isInviting && <InvitationSheet members={members} onClose={() => setIsInviting(false)} />}
      {openMember && (
        <MemberSheet
          member={openMember}
          isLastManager={managers.length === 1 && managers[0] === openMember}
          onClose={() => setOpenMemberId(null)}
        />
      )}
    </Screen>
  );
}
