import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type HostInstance } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';
import { useDevice } from '@/hooks/useServices';
import type { ProjectFigures, TrendPoint } from '@/services/evaluation/projectFigures';
import type { ChartImage } from '@/services/export/pdfContent';

import { BuiltBars, hasLength, VISIBLE_BAR_COUNT } from '../charts/BuiltBars';
import { PackageBars, VISIBLE_PACKAGE_COUNT } from '../charts/PackageBars';
import { StatusDonut } from '../charts/StatusDonut';
import { hasTrend, TrendChart } from '../charts/TrendChart';

/** Fixed, so that the PDF does not depend on the size of the phone. */
const CHART_WIDTH = 380;

export interface CaptureRequest {
  figures: ProjectFigures;
  trend: TrendPoint[];
  resolve(images: ChartImage[]): void;
  reject(error: unknown): void;
}

function waitForFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Renders the charts outside the screen, captures each as an image and settles `request`. */
export function PrintedCharts({ request }: { request: CaptureRequest }) {
  const { t } = useTranslation();
  const { viewCapture } = useDevice();
  // The PDF scales each image to its column, which cancels out the user's text size.
  const width = CHART_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const views = useRef<(HostInstance | null)[]>([]);
  const { figures, trend } = request;
  const measuredPackages = figures.packages.filter(hasLength);

  const describeLimit = (shownCount: number, totalCount: number) =>
    totalCount > shownCount ? t('pdf.chartLimit', { shownCount, totalCount }) : undefined;
  const candidates: ({ title: string; note?: string; chart: ReactNode } | false)[] = [
    measuredPackages.length > 0 && {
      title: t('reports.built.title'),
      note: describeLimit(VISIBLE_BAR_COUNT, measuredPackages.length),
      chart: <BuiltBars packages={measuredPackages.slice(0, VISIBLE_BAR_COUNT)} width={width} />,
    },
    hasTrend(trend) && {
      title: t('reports.trend.title'),
      chart: <TrendChart points={trend} width={width} />,
    },
    figures.taskCount > 0 && {
      title: t('reports.status.title'),
      chart: <StatusDonut figures={figures} />,
    },
    figures.packages.length > 0 && {
      title: t('reports.packages.title'),
      note: describeLimit(VISIBLE_PACKAGE_COUNT, figures.packages.length),
      chart: <PackageBars packages={figures.packages.slice(0, VISIBLE_PACKAGE_COUNT)} />,
    },
  ];
  const charts = candidates.filter((candidate) => candidate !== false);

  const captureCharts = useEffectEvent(async () => {
    // The native views are mounted in the first frame and drawn by the second.
    await waitForFrame();
    await waitForFrame();
    const images: ChartImage[] = [];
    for (const [index, { title, note }] of charts.entries()) {
      const view = views.current[index];
      if (!view) throw new Error(`The chart at index=${index} is not mounted`);
      images.push({ title, note, dataUri: await viewCapture.captureView(view) });
    }
    return images;
  });
  useEffect(() => {
    captureCharts().then(request.resolve, request.reject);
  }, [request]);

  return (
    <View aria-hidden pointerEvents="none" className="absolute top-0" style={{ left: -2 * width }}>
      {charts.map(({ title, chart }, index) => (
        <View
          key={title}
          ref={(view) => {
            views.current[index] = view;
          }}
          collapsable={false}
          className="bg-card"
          style={{ width }}
        >
          {chart}
        </View>
      ))}
    </View>
  );
}
