import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { applyOpacity, Palette, Space } from '@/constants/theme';
import type { Offer } from '@/content/offers';

interface OfferOptionProps {
  offer: Offer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function OfferOption({ offer, isSelected, isDisabled, onSelect }: OfferOptionProps) {
  const { name, price, billingPeriod, trialDayCount } = offer;
  const trialText = trialDayCount === null ? null : `${trialDayCount} days free first`;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, `${price} a ${billingPeriod}`, trialText].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onSelect}
    >
      <Card style={[styles.card, isSelected && styles.selected]}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle'}
          size={22}
          color={isSelected ? Palette.link : Palette.muted}
        />
        <View style={styles.texts}>
          <View>
            <AppText variant="strong">{name}</AppText>
            {trialText !== null && (
              <AppText variant="small" color={Palette.secondary}>
                {trialText}
              </AppText>
            )}
          </View>
          <AppText variant="heading">
            {price}
            <AppText variant="caption" color={Palette.secondary}>{`/${billingPeriod}`}</AppText>
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  selected: { borderColor: Palette.link, backgroundColor: applyOpacity(Palette.accent, 0.16) },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
