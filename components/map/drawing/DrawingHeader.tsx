import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { Chip, IconButton, Text } from '@/components/ui';
import { shadows } from '@/constants/theme';
import { FEATURE_KINDS } from '@/domain/entities';
import { changeKind } from '@/domain/map/drawing';
import type { DrawingEditor } from '@/hooks/useDrawing';

import { KIND_ICONS } from '../featureAppearance';

/** Below this width, divided by the font scale, the three chips fit only without their icons. */
const MIN_WIDTH_FOR_ICONS = 390;

export function DrawingHeader({ editor, onCancel }: { editor: DrawingEditor; onCancel(): void }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <View
      className="flex-row items-center rounded-sheet bg-card py-0.5 pl-0.5 pr-1.5"
      style={shadows.raised}
    >
      <IconButton variant="plain" icon="close" label={t('map.drawing.cancel')} onPress={onCancel} />
      {editor.original ? (
        <Text role="heading" weight="semibold" numberOfLines={1} className="flex-1 pr-3">
          {editor.original.name}
        </Text>
      ) : (
        <View
          role="radiogroup"
          aria-label={t('map.drawing.kind')}
          className="flex-1 flex-row flex-wrap justify-end gap-x-1"
        >
          {FEATURE_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              icon={hasIcons ? KIND_ICONS[kind] : undefined}
              label={t(`common.featureKind.${kind}`)}
              selected={kind === editor.drawing?.kind}
              onPress={() => editor.update((drawing) => changeKind(drawing, kind))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
