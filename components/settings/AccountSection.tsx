import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Avatar, ListRow, ListSection, showErrorToast } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useChangeLanguage } from '@/hooks/useLanguage';
import { useCurrentUser } from '@/hooks/useSession';
import { LANGUAGES } from '@/i18n';

import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';

export function AccountSection() {
  const { t } = useTranslation();
  const { displayName, email, hasPassword } = useCurrentUser();
  const { language: currentLanguage } = useFormatter();
  const changeLanguage = useChangeLanguage();
  const { edit } = useLocalSearchParams<{ edit?: string }>();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | 'language' | null>(
    edit === 'password' ? edit : null,
  );
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListSection title={t('settings.account')}>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={email}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon="key-outline"
          title={t(hasPassword ? 'settings.password.change' : 'settings.password.set')}
          subtitle={t('settings.password.description')}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow
          icon="language-outline"
          title={t('settings.language')}
          subtitle={t(`settings.languageName.${currentLanguage}`)}
          onPress={() => setOpenSheet('language')}
        />
      </ListSection>
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      <ActionSheet
        visible={openSheet === 'language'}
        title={t('settings.language')}
        onClose={closeSheet}
        actions={LANGUAGES.map((language) => ({
          label: t(`settings.languageName.${language}`),
          selected: language === currentLanguage,
          onPress: () => changeLanguage.mutate(language, { onError: showErrorToast }),
        }))}
      />
    </>
  );
}
