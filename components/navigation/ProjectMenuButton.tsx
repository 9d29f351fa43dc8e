import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useCurrentProject } from '@/hooks/useCurrentProject';

import { ProjectMenu } from './ProjectMenu';

export function ProjectMenuButton() {
  const { t } = useTranslation();
  const { project } = useCurrentProject();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('navigation.menu.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ProjectMenu project={project} onClose={() => setIsOpen(false)} />}
    </>
  );
}
