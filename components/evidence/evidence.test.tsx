import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FeatureFormSheet } from '@/components/map/feature/FeatureFormSheet';
import { findRow } from '@/db/rows';
import { createRowFactory, getRoutePosition } from '@/dev/testing/evaluationFixtures';
import { pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import { i18n } from '@/i18n';

import { EvidenceHint } from './EvidenceHint';

const { t } = i18n;

/** A route of 150 m that is in progress. */
async function setUpRoute(photoChainagesM: number[]) {
  const context = await createScreenContext();
  const { device, user, projectId } = context;
  device.controls.setNetwork('none');
  const { insertRoute, insertPhoto } = createRowFactory(user.db, projectId, user.userId);
  const featureId = insertRoute(150, { status: 'in_progress' });
  photoChainagesM.forEach((chainageM) =>
    insertPhoto({ featureId, ...getRoutePosition(chainageM) }),
  );
  return { context, featureId, feature: findRow(user.db, 'feature', featureId)! };
}

describe('the hint in the field report', () => {
  it('names a gap that an unsaved photo opens', async () => {
    const { context, featureId } = await setUpRoute([25]);

    await renderScreen(
      <EvidenceHint featureId={featureId} photos={[getRoutePosition(125)]} position={null} />,
      context,
    );

    expect(await screen.findByText(/No photo at 50–100\sm/)).toBeOnTheScreen();
  });

  it('asks for a photo at a position without evidence', async () => {
    const { context, featureId } = await setUpRoute([25]);

    await renderScreen(
      <EvidenceHint featureId={featureId} photos={[]} position={getRoutePosition(80)} />,
      context,
    );

    expect(await screen.findByText(t('evidence.hint.hereTitle'))).toBeOnTheScreen();
  });
});

describe('marking a route documented', () => {
  async function markDocumented(photoChainagesM: number[]) {
    const { context, feature } = await setUpRoute(photoChainagesM);
    const onSubmit = jest.fn();
    await renderScreen(
      <FeatureFormSheet kind="route" feature={feature} onSubmit={onSubmit} onClose={jest.fn()} />,
      context,
    );
    await fireEvent.press(
      await screen.findByRole('radio', { name: t('common.status.documented') }),
    );
    await pressButton(t('common.save'));
    return onSubmit;
  }

  it('asks first if its end has no evidence', async () => {
    const onSubmit = await markDocumented([25, 75]);

    expect(await screen.findByText(/no photo or scan for 50\sm: 100–150\sm/)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('does not ask without gaps', async () => {
    const onSubmit = await markDocumented([25, 75, 125]);

    await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  });
});
