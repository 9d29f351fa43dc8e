import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagersOnlyScreen } from '@/components/navigation/ManagersOnlyScreen';
import { Button, goBack, showToast } from '@/components/ui';
import { getPermissions } from '@/domain/permissions';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useUserServices } from '@/hooks/useServices';

import { DeleteProjectSheet } from './DeleteProjectSheet';
import { ProjectForm } from './ProjectForm';

export function EditProjectScreen() {
  const { t } = useTranslation();
  const { writer } = useUserServices();
  const { project, role } = useCurrentProject();
  const [original] = useState(project);
  const [isDeleting, setIsDeleting] = useState(false);
  const title = t('navigation.menu.edit');

  if (!getPermissions(role).canManage) return <ManagersOnlyScreen title={title} />;
  return (
    <ProjectForm
      title={title}
      submitLabel={t('projects.form.save')}
      initialValues={original}
      onSave={(values) => writer.update('project', project.id, values, original)}
      onSaved={() => {
        showToast(t('projects.form.saved'));
        goBack();
      }}
      renderExtra={(allowLeaving) => (
        <>
          <Button
            variant="dangerTinted"
            icon="trash-outline"
            label={t('projects.deletion.title')}
            onPress={() => setIsDeleting(true)}
            className="mt-4"
          />
          {isDeleting && (
            <DeleteProjectSheet
              project={project}
              onClose={() => setIsDeleting(false)}
              onDeleted={() => {
                allowLeaving();
                showToast(t('projects.deletion.deleted'));
                router.dismissTo('/');
              }}
            />
          )}
        </>
      )}
    />
  );
}
