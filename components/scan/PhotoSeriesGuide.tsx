import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Button, Card, FormScreen, Text } from '@/components/ui';
import { colors, tones } from '@/constants/theme';

import { TipList } from './TipList';

const FRAME_OFFSETS = [34, 78, 122];

/** Three overlapping photo frames over a trench, seen from above. */
function OverlapDiagram() {
  return (
    <Svg width="100%" height={132} viewBox="0 0 290 132">
      <Rect x={0} y={46} width={290} height={40} rx={6} fill={tones.warning.tint} />
      <Path d="M8 66H282" stroke={colors.duct} strokeWidth={7} strokeLinecap="round" />
      {FRAME_OFFSETS.map((x, index) => (
        <Rect
          key={x}
          x={x}
          y={10 + index * 8}
          width={134}
          height={96}
          rx={12}
          fill={tones.scan.fill}
          fillOpacity={0.09}
          stroke={tones.scan.fill}
          strokeWidth={2}
          strokeDasharray={index === FRAME_OFFSETS.length - 1 ? '6 5' : undefined}
        />
      ))}
    </Svg>
  );
}

export function PhotoSeriesGuide({ onStart }: { onStart(): void }) {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={t('scan.series.title')}
      footer={<Button icon="camera" label={t('scan.series.openCamera')} onPress={onStart} />}
    >
      <Card className="gap-3 p-4">
        <View aria-hidden>
          <OverlapDiagram />
        </View>
        <Text role="heading" variant="heading">
          {t('scan.series.guideTitle')}
        </Text>
        <TipList
          tips={[
            { icon: 'walk', text: t('scan.series.stepTip') },
            { icon: 'copy-outline', text: t('scan.series.overlapTip') },
            { icon: 'resize', text: t('scan.series.rulerTip') },
          ]}
        />
      </Card>
    </FormScreen>
  );
}
