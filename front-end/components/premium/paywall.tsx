import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { FeatureRow } from '@/components/base/icon-tile';
import { LegalLinks } from '@/components/base/legal-links';
import { Notice } from '@/components/base/notice';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenTitle } from '@/components/base/screen-title';
import { TextButton } from '@/components/base/text-button';
import { SkyScreen } from '@/components/sky/sky-screen';
import { Palette } from '@/constants/theme';
import { OFFERS, type Offer } from '@/content/offers';
import { usePaywallActions } from '@/hooks/mutations/use-paywall-actions';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import type { PurchasePlan } from '@/types/billing';

import { OfferOption } from './offer-option';

const TITLE = 'See what works';
const PLANS: PurchasePlan[] = ['yearly', 'monthly'];

/** A full screen. Its parent replaces or closes it when the entitlement becomes premium. */
export function Paywall() {
  const [selectedPlan, setSelectedPlan] = useState<PurchasePlan>('yearly');
  const { problemMessage, isPurchasing, isRestoring, startPurchase, startRestore } =
    usePaywallActions();
  // With little room, the prices must still be in view with the button.
  const isCompact = useIsCompactLayout();
  const isBusy = isPurchasing || isRestoring;
  const offer = OFFERS[selectedPlan];
  const purchaseLabel = offer.trialDayCount === null ? 'Subscribe' : 'Start free trial';

  const restoreButton = (
    <TextButton
      label={isRestoring ? 'Restoring…' : 'Restore'}
      color={Palette.primary}
      isDisabled={isBusy}
      onPress={startRestore}
    />
  );

  return (
    <SkyScreen
      phase="dusk"
      isSkyFlexible
      horizonHeight={isCompact ? 44 : 76}
      sun={isCompact ? { horizontalFraction: 0.5 } : { radius: 40, horizontalFraction: 0.68 }}
      header={<ScreenHeader exit="close" accessory={restoreButton} />}
      footer={
        <>
          {problemMessage !== null && <Notice message={problemMessage} />}
          <Button
            label={isPurchasing ? 'Waiting for the store' : purchaseLabel}
            isBusy={isPurchasing}
            isDisabled={isRestoring}
            onPress={() => startPurchase(selectedPlan)}
          />
          {!isCompact && <StoreTerms offer={offer} />}
        </>
      }
    >
      {isCompact ? (
        <ScreenTitle title={TITLE} description="Weekly and monthly recaps." />
      ) : (
        <FeatureList />
      )}
      <View role="radiogroup" aria-label="Plan" style={styles.offers}>
        {PLANS.map((plan) => (
          <OfferOption
            key={plan}
            offer={OFFERS[plan]}
            isSelected={plan === selectedPlan}
            isDisabled={isBusy}
            onSelect={() => setSelectedPlan(plan)}
          />
        ))}
      </View>
      {isCompact && <StoreTerms offer={offer} />}
    </SkyScreen>
  );
}

function FeatureList() {
  return (
    <>
      <ScreenTitle title={TITLE} />
      <FeatureRow
        icon="book-open"
        title="A recap every week"
        description="What helped, and one idea for the next."
      />
      <FeatureRow
        icon="calendar"
        title="A look back every month"
        description="The longer shape of your days."
      />
    </>
  );
}

function StoreTerms({ offer: { price, billingPeriod, trialDayCount } }: { offer: Offer }) {
  const trialText = trialDayCount === null ? '' : `${trialDayCount} days free, then `;
  return (
    <View>
      <AppText variant="footnote" color={Palette.muted} isCentered>
        {`${trialText}${price} a ${billingPeriod} until you cancel. Billed and managed by your app store. Your journal stays free.`}
      </AppText>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { gap: 10 },
});
