import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SightingIllustration } from '@/components/illustrations/SightingIllustration';
import { Banner, Card, ListCard, NumberField, SegmentedControl } from '@/components/ui';
import { MAX_HEIGHT_M, MIN_HEIGHT_M } from '@/domain/treeHeight';
import { useFormat } from '@/hooks/useFormat';

import { TreePicker } from './TreePicker';
import type { HeightForm, HeightMethod } from './useHeightForm';

const METHODS: readonly HeightMethod[] = ['typed', 'sighted'];

export function HeightFields({ form }: { form: HeightForm }): ReactElement {
  const { t } = useTranslation(['height', 'common']);
  const { formatNumber } = useFormat();
  const { method, tree, sightingProblem, treeHeightM } = form;

  return (
    <>
      {tree && (
        <SegmentedControl
          label={t('methods.label')}
          options={METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
          value={method}
          onChange={form.setMethod}
        />
      )}
      {method === 'sighted' && tree ? (
        <>
          {treeHeightM !== undefined && (
            <Banner
              tone="success"
              title={t('measured.title', { height: formatNumber(treeHeightM, 1) })}
              message={t('measured.message')}
            />
          )}
          {sightingProblem && (
            <Banner
              tone="danger"
              message={t(`problems.${sightingProblem}`, { min: MIN_HEIGHT_M, max: MAX_HEIGHT_M })}
            />
          )}
          <ListCard>
            <TreePicker trees={form.countedTrees} selectedTree={tree} onSelect={form.selectTree} />
          </ListCard>
          <Card>
            <NumberField
              label={t('distance.label')}
              hint={t('distance.hint')}
              input={form.distanceInput}
            />
            {!form.hasAngles && <SightingIllustration />}
          </Card>
        </>
      ) : (
        <Card>
          <NumberField
            label={t('common:figures.meanHeight.name')}
            hint={t('meanHeightHint')}
            input={form.meanHeightInput}
          />
        </Card>
      )}
    </>
  );
}
