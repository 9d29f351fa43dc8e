import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { i18n, resolveLanguage, type Language } from '@/i18n';

import { useDevice, useServices } from './useServices';

const LANGUAGE_KEY = 'language';

/** Applies the saved language, else the phone's. Returns true once that is done. */
export function useRestoredLanguage(): boolean {
  const { settings, locale, crashReporter } = useDevice();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    settings
      .getItem(LANGUAGE_KEY)
      .then((saved) => i18n.changeLanguage(resolveLanguage(saved ?? locale.getLanguageTags()[0])))
      .catch((error: unknown) => crashReporter.captureError(error))
      .finally(() => setIsRestored(true));
  }, [settings, locale, crashReporter]);

  return isRestored;
}

export function useChangeLanguage() {
  const { settings } = useDevice();
  const { auth } = useServices();
  return useMutation({
    mutationFn: async (language: Language) => {
      await settings.setItem(LANGUAGE_KEY, language);
      await i18n.changeLanguage(language);
      // The server's copy only selects the language of mail, so the change also works offline.
      auth.updateProfile({ language }).catch(() => undefined);
    },
  });
}
