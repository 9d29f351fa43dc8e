import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';

/** The mark (a trench cross-section with a duct in it) and the app's name. */
export function Logo() {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row items-center gap-2.5">
      <Svg width={42} height={42} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={29} fill={colors.ink} />
        <Path
          d="M23 35h11l6 33h20l6-33h11"
          fill="none"
          stroke={colors.white}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={50} cy={56} r={5.6} fill={colors.duct} />
      </Svg>
      <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
        {t('common.appName')}
      </Text>
    </View>
  );
}
