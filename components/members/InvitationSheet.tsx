import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField, FormSheet, showToast } from '@/components/ui';
import type { Member } from '@/db/queries/members';
import { ROLES } from '@/domain/entities';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUserServices } from '@/hooks/useServices';
import { createSubmitHandler, useZodForm } from '@/hooks/useZodForm';
import { emailSchema } from '@/i18n/validation';

import { getMemberEmail } from './memberName';
import { RoleField } from './RoleField';

const invitationSchema = z.object({ invitedEmail: emailSchema, role: z.enum(ROLES) });

export function InvitationSheet({ members, onClose }: { members: Member[]; onClose(): void }) {
  const { t } = useTranslation();
  const { writer } = useUserServices();
  const { projectId } = useCurrentProject();
  const isOffline = useIsOffline();
  const form = useZodForm(invitationSchema, {
    invitedEmail: '',
    role: 'field',
  });

  const submit = createSubmitHandler(form, (invitation) => {
    if (members.some((member) => getMemberEmail(member) === invitation.invitedEmail)) {
      form.setError('invitedEmail', { message: t('errors.already_member') });
      return;
    }
    writer.create('membership', projectId, invitation);
    showToast(t(isOffline ? 'members.invitedOffline' : 'members.invited'));
    onClose();
  });

  return (
    <FormSheet
      control={form.control}
      title={t('members.inviteTitle')}
      submitLabel={t('members.sendInvitation')}
      onSubmit={submit}
      onClose={onClose}
    >
      <EmailField
        control={form.control}
        name="invitedEmail"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        hint={t('members.inviteHint')}
        autoComplete="off"
      />
      <RoleField control={form.control} name="role" />
    </FormSheet>
  );
}
