import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, Icon, ListRow, ListSection, Sheet, TextField } from '@/components/ui';
import { useCoordinateSystemLookup } from '@/hooks/useCoordinateSystems';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useZodForm } from '@/hooks/useZodForm';
import { i18n } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import { COMMON_SYSTEMS, type Crs } from './coordinateSystems';

interface CrsPickerProps {
  selectedCode?: string | null;
  onSelect(crs: Crs): void;
}

const codeSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^(EPSG:?\s*)?\d{4,6}$/i, { error: () => i18n.t('gis.crs.codeFormat') }),
});

/** EPSG's own area names are long and only in English. */
function describeSystem({ code }: Crs): string {
  const region = i18n.t(`gis.crs.region.${code.replace('EPSG:', '')}`, { defaultValue: '' });
  return [region, code].filter(Boolean).join(' · ');
}

/** Common systems by name, and a field for any other EPSG code. */
export function CrsPicker({ selectedCode, onSelect }: CrsPickerProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const lookup = useCoordinateSystemLookup();
  const form = useZodForm(codeSchema, { code: '' });

  const submitCode = form.handleSubmit((values) =>
    lookup.mutate(values.code, {
      onSuccess: ({ code, name }) => code && onSelect({ code, name }),
      onError: (error) => form.setError('code', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <View className="gap-4">
      <ListSection title={t('gis.crs.common')}>
        {COMMON_SYSTEMS.map((system) => (
          <ListRow
            key={system.code}
            title={system.name}
            subtitle={describeSystem(system)}
            trailing={system.code === selectedCode && <Icon name="checkmark" color="primary" />}
            onPress={() => onSelect(system)}
          />
        ))}
      </ListSection>
      <View className="gap-2.5">
        <TextField
          control={form.control}
          name="code"
          label={t('gis.crs.code')}
          hint={isOffline ? t('gis.crs.codeOffline') : undefined}
          placeholder="25832"
          inputMode="numeric"
          onSubmitEditing={() => submitCode()}
        />
        <Button
          variant="tinted"
          label={t('gis.crs.useCode')}
          loading={lookup.isPending}
          onPress={submitCode}
        />
      </View>
    </View>
  );
}

/** Open while mounted. */
export function CrsSheet(props: CrsPickerProps & { onClose(): void }) {
  const { selectedCode, onSelect, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('gis.crs.title')} onClose={onClose}>
      <CrsPicker
        selectedCode={selectedCode}
        onSelect={(crs) => {
          onClose();
          onSelect(crs);
        }}
      />
    </Sheet>
  );
}
