import { useTranslation } from 'react-i18next';

import { ManagersOnlyScreen } from '@/components/navigation/ManagersOnlyScreen';
import { goBack, showToast } from '@/components/ui';
import { getLocalDate } from '@/domain/progress';
import { useDevice, useUserServices } from '@/hooks/useServices';
import { useCurrentUser } from '@/hooks/useSession';

import { ProjectForm } from './ProjectForm';

export function NewProjectScreen() {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { writer } = useUserServices();
  const { canCreateProjects } = useCurrentUser();

  if (!canCreateProjects) return <ManagersOnlyScreen title={t('projects.new')} />;
  return (
    <ProjectForm
      title={t('projects.new')}
      submitLabel={t('projects.form.create')}
      initialValues={{
        name: '',
        sector: 'fibre',
        status: 'planning',
        description: '',
        startDate: getLocalDate(),
        endDate: null,
        evidenceIntervalM: 50,
      }}
      onSave={(values) => writer.createProject(values)}
      onSaved={() => {
        haptics.notifySuccess();
        showToast(t('projects.form.created'));
        goBack();
      }}
    />
  );
}
