import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { Chip, ChipRow, DateField, FormSheet, IconButton } from '@/components/ui';
import { getRecentPeriod, type Period } from '@/domain/period';
import { useFormatter } from '@/hooks/useFormatter';
import { useZodForm } from '@/hooks/useZodForm';
import { i18n } from '@/i18n';

const PRESETS = ['week', 'month', 'all'] as const;
const PRESET_DAY_COUNTS = { week: 7, month: 30 };
/** Below this width, divided by the font scale, four labelled chips do not fit. */
const MIN_LABELLED_WIDTH = 390;

interface CustomPeriod {
  start: string;
  end: string;
}

/** A preset follows the date; a custom period does not. */
export type PeriodChoice = (typeof PRESETS)[number] | CustomPeriod;

export function resolvePeriod(choice: PeriodChoice, today: string): Period {
  if (typeof choice === 'object') return choice;
  if (choice === 'all') return { start: null, end: today };
  return getRecentPeriod(PRESET_DAY_COUNTS[choice], today);
}

function createPeriodSchema(today: string) {
  return z
    .object({ start: z.iso.date(), end: z.iso.date() })
    .refine(({ end }) => end <= today, {
      path: ['end'],
      error: () => i18n.t('reports.period.inFuture'),
    })
    .refine(({ start, end }) => start <= end, {
      path: ['end'],
      error: () => i18n.t('reports.period.endBeforeStart'),
    });
}

interface PeriodSelectorProps {
  choice: PeriodChoice;
  today: string;
  onChange(choice: PeriodChoice): void;
}

function CustomPeriodSheet({
  choice,
  today,
  onChange,
  onClose,
}: PeriodSelectorProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { start, end } = resolvePeriod(choice === 'all' ? 'month' : choice, today);
  const { control, handleSubmit } = useZodForm(createPeriodSchema(today), {
    start: start ?? end,
    end,
  });
  return (
    <FormSheet
      control={control}
      title={t('reports.period.customTitle')}
      submitLabel={t('reports.period.apply')}
      onClose={onClose}
      onSubmit={handleSubmit((period) => {
        onChange(period);
        onClose();
      })}
    >
      <DateField
        control={control}
        name="start"
        label={t('reports.period.start')}
        maximumDate={today}
      />
      <DateField control={control} name="end" label={t('reports.period.end')} maximumDate={today} />
    </FormSheet>
  );
}

export function PeriodSelector(props: PeriodSelectorProps) {
  const { choice, onChange } = props;
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isCustom = typeof choice === 'object';
  const isIconOnly = !isCustom && width / fontScale < MIN_LABELLED_WIDTH;
  // The chosen range comes first, where a narrow screen cannot cut it off.
  const customChip = isIconOnly ? (
    <IconButton
      variant="tinted"
      icon="calendar-outline"
      label={t('reports.period.custom')}
      onPress={() => setIsEditing(true)}
    />
  ) : (
    <Chip
      role="radio"
      selected={isCustom}
      label={
        isCustom
          ? `${formatShortDate(choice.start)} – ${formatShortDate(choice.end)}`
          : t('reports.period.custom')
      }
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <>
      <ChipRow key={String(isCustom)}>
        {isCustom && customChip}
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`reports.period.${preset}`)}
            selected={choice === preset}
            onPress={() => onChange(preset)}
          />
        ))}
        {!isCustom && customChip}
      </ChipRow>
      {isEditing && <CustomPeriodSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
