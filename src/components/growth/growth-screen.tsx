import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, type IconName, Picture, SegmentedControl } from '@/design-system';
import { type ChildGrowthHistory, useGrowthHistory } from '@/hooks/growth/use-growth-history';
import { useGrowthStandards } from '@/hooks/records/use-content';
import { buildGrowthSeries, GROWTH_METRICS, type GrowthMetric } from '@domain/growth-series';

import { GrowthCard } from './growth-card';
import { ChildHeader } from '../common/child-header';
import { QueryScreen } from '../common/query-screen';
import { Screen } from '../common/screen';

const METRIC_ICONS: Record<GrowthMetric, IconName> = {
  muacMm: 'tape',
  weightKg: 'weight',
  heightCm: 'height',
};
const REFERENCE_INDICATORS = { weightKg: 'weightForAge', heightCm: 'heightForAge' } as const;

function GrowthCharts({ history }: { history: ChildGrowthHistory }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const standards = useGrowthStandards().data;
  const [metric, setMetric] = useState<GrowthMetric>('muacMm');
  const points = useMemo(() => buildGrowthSeries(history, metric), [history, metric]);
  const { child } = history;
  const options = GROWTH_METRICS.filter(
    (candidate) => buildGrowthSeries(history, candidate).length > 0,
  ).map((value) => ({
    value,
    label: t(`growth.metrics.${value}`),
    icon: METRIC_ICONS[value],
  }));
  const referenceTable =
    standards && metric !== 'muacMm' ? standards[REFERENCE_INDICATORS[metric]][child.sex] : null;

  const isEmpty = points.length === 0;
  return (
    <Screen
      title={<ChildHeader child={child} />}
      prompt={isEmpty ? 'growth.voice.empty' : [`growth.voice.${metric}`, 'growth.voice.tapPoint']}
      footer={
        <Button
          icon="tape"
          label={t('growth.measure')}
          onPress={() => router.push(`/assess/${child.id}`)}
        />
      }
    >
      {options.length > 1 && (
        <SegmentedControl
          label={t('growth.title')}
          options={options}
          value={metric}
          onChange={setMetric}
        />
      )}
      {isEmpty ? (
        <EmptyState
          picture={<Picture name="growthChart" size={180} />}
          title={t('growth.emptyTitle')}
          message={t('growth.voice.empty')}
        />
      ) : (
        <GrowthCard key={metric} points={points} metric={metric} referenceTable={referenceTable} />
      )}
    </Screen>
  );
}

export function GrowthScreen(): ReactElement {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('growth.title')} query={useGrowthHistory(childId)}>
      {(history) => <GrowthCharts history={history} />}
    </QueryScreen>
  );
}
