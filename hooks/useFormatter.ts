import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '@/i18n';
import { getFormatter, type Formatter } from '@/i18n/format';

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(resolveLanguage(i18n.language));
}
