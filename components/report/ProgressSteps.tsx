import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useDevice } from '@/hooks/useServices';

const STEPS = [0, 25, 50, 75, 100];

interface ProgressStepsProps {
  value: number | null;
  onChange(value: number): void;
}

export function ProgressSteps({ value, onChange }: ProgressStepsProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { haptics } = useDevice();
  return (
    <View role="radiogroup" aria-label={t('report.progressSteps')} className="flex-row gap-1.5">
      {STEPS.map((step) => (
        <Pressable
          key={step}
          role="radio"
          aria-checked={step === value}
          onPress={() => {
            haptics.notifySelection();
            onChange(step);
          }}
          className={`min-h-12 flex-1 items-center justify-center rounded-control active:opacity-70 ${step === value ? 'bg-ink' : 'bg-border/60'}`}
        >
          <Text
            variant="callout"
            weight="semibold"
            color={step === value ? 'white' : 'ink'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatPercent(step)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
