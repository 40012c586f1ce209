import { monthsInYear } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PassProduct } from '../../../models/pass';
import { radius, useColors } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { Offer } from '../../services/pass/billing';
import { Icon, Text, Touchable } from '../common';

interface OfferListProps {
  offers: Offer[];
  selectedProduct: PassProduct;
  isDisabled: boolean;
  onSelect(product: PassProduct): void;
}

/** Returns the yearly offer's saving against twelve months in percent, rounded down. */
function getYearlySavingPercent(offers: Offer[]): number {
  const monthly = offers.find(({ product }) => product === 'monthly');
  const yearly = offers.find(({ product }) => product === 'yearly');
  return monthly && yearly
    ? Math.floor(100 * (1 - yearly.price / (monthly.price * monthsInYear)))
    : 0;
}

export function OfferList({ offers, selectedProduct, isDisabled, onSelect }: OfferListProps) {
  const { t } = useTranslation('pass');
  const colors = useColors();
  const { formatPercent } = useFormatters();
  const savingPercent = getYearlySavingPercent(offers);

  return (
    <View role="radiogroup" aria-label={t('name')} style={styles.list}>
      {offers.map(({ product, displayPrice }) => {
        const isSelected = product === selectedProduct;
        const saving =
          product === 'yearly' &&
          savingPercent > 0 &&
          t('saving', { percent: formatPercent(savingPercent, 100) });
        return (
          <Touchable
            key={product}
            role="radio"
            aria-checked={isSelected}
            aria-label={[t(`products.${product}`), displayPrice, t(`periods.${product}`), saving]
              .filter(Boolean)
              .join(', ')}
            disabled={isDisabled}
            onPress={() => onSelect(product)}
            style={[
              styles.offer,
              {
                backgroundColor: isSelected ? colors.accentSurface : colors.surface,
                borderColor: isSelected ? colors.accent : colors.surface,
              },
            ]}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              color={isSelected ? 'accentText' : 'textMuted'}
            />
            <View style={styles.name}>
              <Text variant="section">{t(`products.${product}`)}</Text>
              {saving && (
                <Text variant="secondaryStrong" color="accentText">
                  {saving}
                </Text>
              )}
            </View>
            <View>
              <Text variant="number" align="right">
                {displayPrice}
              </Text>
              <Text variant="caption" color="textMuted" align="right">
                {t(`periods.${product}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: radius.medium,
  },
  name: { flex: 1 },
});
