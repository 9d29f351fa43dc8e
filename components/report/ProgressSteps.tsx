import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';

const STEPS = [0, 25, 50, 75, 100];

interface ProgressStepsProps {
  value: number | null;
  onChange(value: number): void;
}

export function ProgressSteps(props: ProgressStepsProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return (
    <SegmentedControl
      label={t('report.progressSteps')}
      options={STEPS.map((step) => ({ value: step, label: formatPercent(step) }))}
      {...props}
    />
  );
}
