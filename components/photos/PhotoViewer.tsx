import { useTranslation } from 'react-i18next';

import { AppModal } from '@/components/ui';

import { PhotoPager, type PhotoPagerProps } from './PhotoPager';

/** The photo viewer as a modal, open while mounted. */
export function PhotoViewer(props: PhotoPagerProps) {
  const { t } = useTranslation();
  if (props.photos.length === 0) return null;
  return (
    <AppModal label={t('photos.viewer')} onClose={props.onClose}>
      <PhotoPager {...props} />
    </AppModal>
  );
}
