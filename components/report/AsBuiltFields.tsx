import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, ListRow, NumberField, SelectField } from '@/components/ui';
import { LAYING_METHODS, SURFACES } from '@/domain/entities';

import type { ReportForm } from './useReportForm';

export function AsBuiltFields({ form }: { form: ReportForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const { errors } = useFormState({ control, name: 'depthM' });
  const [isExpanded, setIsExpanded] = useState(() =>
    form.getValues(['depthM', 'layingMethod', 'surface']).some(Boolean),
  );
  const isOpen = isExpanded || errors.depthM !== undefined;
  if (isOpen && !isExpanded) setIsExpanded(true);

  return (
    <Card>
      <ListRow
        icon="layers-outline"
        title={t('report.asBuilt.title')}
        subtitle={t('report.asBuilt.summary')}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
        onPress={() => setIsExpanded(!isOpen)}
      />
      {isOpen && (
        <View className="gap-4 px-3.5 pb-4 pt-1">
          <NumberField control={control} name="depthM" label={t('report.asBuilt.depth')} unit="m" />
          <SelectField
            control={control}
            name="layingMethod"
            label={t('report.asBuilt.layingMethod')}
            emptyLabel={t('report.asBuilt.notRecorded')}
            options={LAYING_METHODS.map((value) => ({
              value,
              label: t(`common.layingMethod.${value}`),
            }))}
          />
          <SelectField
            control={control}
            name="surface"
            label={t('report.asBuilt.surface')}
            emptyLabel={t('report.asBuilt.notRecorded')}
            options={SURFACES.map((value) => ({ value, label: t(`common.surface.${value}`) }))}
          />
        </View>
      )}
    </Card>
  );
}
