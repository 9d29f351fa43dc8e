import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { createGridPath } from '@/components/brand/gridPath';
import { Icon, type IconName } from '@/components/ui';
import { statusTones } from '@/constants/statusTones';
import { colors, tones } from '@/constants/theme';
import { FEATURE_STATUSES, type Sector } from '@/domain/entities';
import { useCoverFeatures } from '@/hooks/useProjectCover';

import { COVER_HEIGHT, COVER_WIDTH, createCoverShapes, type CoverShapes } from './coverShapes';

const GRID_PATH = createGridPath(COVER_WIDTH, COVER_HEIGHT, 15);
const MAX_LARGE_MARKER_COUNT = 12;

const SECTOR_ICONS: Record<Sector, IconName> = {
  fibre: 'git-network-outline',
  civil: 'construct-outline',
  power: 'flash-outline',
  gas: 'flame-outline',
  water: 'water-outline',
  heat: 'thermometer-outline',
  municipal: 'business-outline',
  other: 'map-outline',
};

function CoverGeometry({ areaPath, routePaths, objects }: CoverShapes) {
  const casingPath = Object.values(routePaths).join('');
  const markerRadius = objects.length > MAX_LARGE_MARKER_COUNT ? 3.5 : 6;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={areaPath}
        fill={tones.primary.fill}
        fillOpacity={0.08}
        stroke={tones.primary.fill}
        strokeOpacity={0.45}
      />
      <Path d={casingPath} stroke={colors.white} strokeWidth={9} />
      {FEATURE_STATUSES.map((status) => (
        <Path
          key={status}
          d={routePaths[status] ?? ''}
          stroke={tones[statusTones[status]].fill}
          strokeWidth={status === 'planned' ? 2 : 3}
          strokeDasharray={status === 'planned' ? '4 5' : undefined}
        />
      ))}
      {objects.map(({ x, y, status }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={markerRadius}
          fill={tones[statusTones[status]].fill}
          stroke={colors.white}
          strokeWidth={markerRadius / 2.5}
        />
      ))}
    </G>
  );
}

/** The project's own geometry; its sector's icon until something is drawn. */
export function ProjectCover({ projectId, sector }: { projectId: string; sector: Sector }) {
  const features = useCoverFeatures(projectId);
  const shapes = useMemo(() => features && createCoverShapes(features), [features]);
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-t-card bg-neutral-tint"
      style={{ aspectRatio: COVER_WIDTH / COVER_HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${COVER_WIDTH} ${COVER_HEIGHT}`}>
        <Path d={GRID_PATH} stroke={colors.border} strokeWidth={0.75} />
        {shapes && <CoverGeometry {...shapes} />}
      </Svg>
      {shapes === null && (
        <View className="absolute inset-0 items-center justify-center">
          <View className="h-16 w-16 items-center justify-center rounded-full bg-card">
            <Icon name={SECTOR_ICONS[sector]} size={30} color="primary" />
          </View>
        </View>
      )}
    </View>
  );
}
