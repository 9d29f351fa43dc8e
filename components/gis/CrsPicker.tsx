import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Banner,
  Button,
  ListRow,
  ListSection,
  ListSkeleton,
  Sheet,
  TextField,
} from '@/components/ui';
import {
  useCommonCoordinateSystems,
  useCoordinateSystemLookup,
} from '@/hooks/useCoordinateSystems';
import { useZodForm } from '@/hooks/useZodForm';
import { i18n } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { CoordinateSystem } from '@/services/api/generated';

export interface SelectedCrs {
  code: string;
  name: string;
}

interface CrsPickerProps {
  onSelect(crs: SelectedCrs): void;
}

const codeSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^(EPSG:?\s*)?\d{4,6}$/i, { error: () => i18n.t('gis.crs.codeFormat') }),
});

/** EPSG's own area names are long and only in English. */
function describeSystem({ code }: CoordinateSystem): string {
  const region = i18n.t(`gis.crs.region.${code?.replace('EPSG:', '')}`, { defaultValue: '' });
  return [region, code].filter(Boolean).join(' · ');
}

/** Common systems by name, and a field for any other EPSG code. */
export function CrsPicker({ onSelect }: CrsPickerProps) {
  const { t } = useTranslation();
  const systems = useCommonCoordinateSystems();
  const lookup = useCoordinateSystemLookup();
  const form = useZodForm(codeSchema, { code: '' });

  function selectSystem({ code, name }: CoordinateSystem) {
    if (code) onSelect({ code, name });
  }

  const submitCode = form.handleSubmit(({ code }) =>
    lookup.mutate(code, {
      onSuccess: selectSystem,
      onError: (error) => form.setError('code', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <View className="gap-4">
      {systems.isPending && <ListSkeleton />}
      {systems.error && (
        <Banner
          message={getErrorMessage(systems.error)}
          action={{ label: t('common.retry'), onPress: systems.refetch }}
        />
      )}
      {systems.data && (
        <ListSection title={t('gis.crs.common')}>
          {systems.data.map((system) => (
            <ListRow
              key={system.code}
              title={system.name}
              subtitle={describeSystem(system)}
              onPress={() => selectSystem(system)}
            />
          ))}
        </ListSection>
      )}
      <View className="gap-2.5">
        <TextField
          control={form.control}
          name="code"
          label={t('gis.crs.code')}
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
export function CrsSheet({ onSelect, onClose }: CrsPickerProps & { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('gis.crs.title')} onClose={onClose}>
      <CrsPicker
        onSelect={(crs) => {
          onClose();
          onSelect(crs);
        }}
      />
    </Sheet>
  );
}
