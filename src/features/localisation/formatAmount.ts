import { formatQuantity } from '../../shared/lib/quantity';
import { i18n } from './i18n';

const COUNTABLE_UNITS = Object.values(i18n.t('units:dose', { returnObjects: true }));

/** Inflects a countable unit, typed in either form. Any other unit, such as ml, stays as typed. */
export const formatUnit = (unit: string, quantity: number): string => {
  const typedUnit = unit.toLowerCase();
  const forms = COUNTABLE_UNITS.find(
    ({ singular, plural }) => singular === typedUnit || plural === typedUnit,
  );
  if (!forms) {
    return unit;
  }
  return quantity > 0 && quantity <= 1 ? forms.singular : forms.plural;
};

/** Returns "2 puffs", "0.5 tablet" or "5 ml". */
export const formatAmount = (quantity: number, unit: string): string =>
  i18n.t('units:amount', { quantity: formatQuantity(quantity), unit: formatUnit(unit, quantity) });
