import { useState } from 'react';

import { PRODUCTS, type ProductKey } from '@/domain/sale/products';
import { findPrice } from '@/domain/valuation';
import { useNumberInput, type NumberInput } from '@/hooks/useNumberInput';
import type { Assortment, Offer, Species, UnitPrice } from '@/types/api';

/** Zero is refused, because an empty field is the way to say that there is no price. */
const PRICE_RULE = { min: 0.01, max: 500, unit: '€/m³', isOptional: true };

export type OfferForm = {
  buyerName: string;
  setBuyerName: (name: string) => void;
  inputs: Record<ProductKey, NumberInput>;
  /** The valid prices typed so far. */
  prices: UnitPrice[];
  isDirty: boolean;
  /** False until `validate` has been called. */
  isBuyerMissing: boolean;
  /** False until `validate` has been called. */
  arePricesMissing: boolean;
  /** Reveals the errors and returns whether there are none. */
  validate: () => boolean;
};

export function useOfferForm(offer: Offer | undefined): OfferForm {
  const [buyerName, setBuyerName] = useState(offer?.buyerName ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const getSavedPrice = (species: Species, assortment: Assortment): number | undefined =>
    findPrice(offer?.prices ?? [], species, assortment)?.eurPerM3;
  const inputs = {
    pineLog: useNumberInput(PRICE_RULE, getSavedPrice('pine', 'log')),
    spruceLog: useNumberInput(PRICE_RULE, getSavedPrice('spruce', 'log')),
    birchLog: useNumberInput(PRICE_RULE, getSavedPrice('birch', 'log')),
    pinePulp: useNumberInput(PRICE_RULE, getSavedPrice('pine', 'pulp')),
    sprucePulp: useNumberInput(PRICE_RULE, getSavedPrice('spruce', 'pulp')),
    birchPulp: useNumberInput(PRICE_RULE, getSavedPrice('birch', 'pulp')),
  };
  const inputList = Object.values(inputs);
  const hasBuyer = buyerName.trim() !== '';
  const hasPriceText = inputList.some(({ text }) => text.trim() !== '');

  return {
    buyerName,
    setBuyerName,
    inputs,
    prices: PRODUCTS.flatMap(({ key, species, assortment }) => {
      const eurPerM3 = inputs[key].value;
      return eurPerM3 === undefined ? [] : { species, assortment, eurPerM3 };
    }),
    isDirty:
      buyerName.trim() !== (offer?.buyerName ?? '') || inputList.some(({ isDirty }) => isDirty),
    isBuyerMissing: isSubmitted && !hasBuyer,
    arePricesMissing: isSubmitted && !hasPriceText,
    validate: () => {
      setIsSubmitted(true);
      const invalidInputs = inputList.filter((input) => !input.validate());
      return hasBuyer && hasPriceText && invalidInputs.length === 0;
    },
  };
}
