import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsavedGuard, type ScreenParams } from '@/app/navigation';
import { NoticeBanner } from '@/components/stand/NoticeBanner';
import {
  Button,
  IconButton,
  LoadingState,
  requestConfirmation,
  Screen,
  Text,
  TextField,
} from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/constants/inputRules';
import { estimateSale } from '@/domain/sale/saleEstimate';
import { useActions } from '@/hooks/useActions';
import { usePrices } from '@/hooks/usePrices';
import { useOffers } from '@/hooks/useRecords';
import { useSaveAndClose } from '@/hooks/useSaveAndClose';
import { useServices } from '@/hooks/useServices';
import { useStandDetails } from '@/hooks/useStandDetails';
import { joinFacts } from '@/locales/descriptions/quantities';
import {
  getMissingAreaNotice,
  getRecalculationNotice,
  getStandTitle,
} from '@/locales/descriptions/stand';

import { OfferTotal } from './OfferTotal';
import { PriceFields } from './PriceFields';
import { useOfferForm } from './useOfferForm';

/** The form's state outlives a reload of the stand's plots, so an arriving result loses no input. */
export function OfferEditorScreen({ standId, offerId }: ScreenParams['OfferEditor']): ReactElement {
  const { t } = useTranslation(['sale', 'common']);
  const { createId } = useServices();
  const { saveOffer, deleteOffer } = useActions();
  const { isSaving, saveAndClose } = useSaveAndClose();
  const offer = useOffers(standId).find(({ id }) => id === offerId);
  const form = useOfferForm(offer);
  const { stand, isLoading } = useStandDetails(standId);
  const priceSet = usePrices(stand.priceRegion);
  const estimate =
    isLoading || stand.plots.length === 0 ? undefined : estimateSale({ ...stand, priceSet });
  useUnsavedGuard(form.isDirty);

  function submitOffer(): void {
    if (!form.validate()) return;
    saveAndClose(
      saveOffer({
        id: offerId ?? createId(),
        standId,
        buyerName: form.buyerName.trim(),
        prices: form.prices,
      }),
    );
  }

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle'),
      message: offer?.buyerName,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) saveAndClose(deleteOffer(id));
  }

  return (
    <Screen
      title={t(offer ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={joinFacts(getStandTitle(stand), estimate && t(`methods.${estimate.fellingMethod}`))}
      headerAction={
        offer && (
          <IconButton
            icon="trash-outline"
            label={t('editor.delete')}
            onPress={() => void confirmDeletion(offer.id)}
          />
        )
      }
      footer={
        <>
          <OfferTotal form={form} estimate={estimate} />
          <Button label={t('common:actions.save')} isLoading={isSaving} onPress={submitOffer} />
        </>
      }
    >
      <TextField
        label={t('editor.buyer')}
        placeholder={t('editor.buyerPlaceholder')}
        value={form.buyerName}
        onChangeText={form.setBuyerName}
        error={form.isBuyerMissing ? t('editor.buyerMissing') : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <Text color="secondary">{t('editor.intro')}</Text>
      <NoticeBanner icon="sync-outline" notice={getRecalculationNotice(stand.plots)} />
      <NoticeBanner icon="scan-outline" notice={estimate && getMissingAreaNotice(stand)} />
      {isLoading ? (
        <LoadingState />
      ) : (
        <PriceFields inputs={form.inputs} felledProducts={estimate?.products ?? []} />
      )}
    </Screen>
  );
}
