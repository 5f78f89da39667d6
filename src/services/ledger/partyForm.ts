import {
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_RECORD_PAISE,
} from '../../../protocol/records';
import type { Party } from '../../types/records';
import { convertToAsciiDigits } from '../../utils/digits';
import {
  formatDecimalAmount,
  parseAmountInput,
  type AmountError,
} from '../../utils/money';
import { createNameKey } from '../../utils/names';
import { collapseWhitespace } from '../../utils/text';
import type { PartyFields } from './partyActions';

export const OPENING_KINDS = ['toCollect', 'toPay'] as const;

export interface PartyForm {
  name: string;
  phone: string;
  openingAmount: string;
  openingKind: (typeof OPENING_KINDS)[number];
  rememberedNames: string[];
}

export interface PartyFormErrors {
  name?: 'nameEmpty' | 'nameTooLong';
  phone?: 'phoneTooLong';
  openingAmount?: AmountError;
}

export type PartyFormResult =
  | { isValid: true; fields: PartyFields }
  | { isValid: false; errors: PartyFormErrors };

export function createPartyForm(party: Partial<Party> = {}): PartyForm {
  const openingPaise = party.openingBalancePaise ?? 0;
  return {
    name: party.name ?? '',
    phone: party.phone ?? '',
    openingAmount:
      openingPaise === 0 ? '' : formatDecimalAmount(Math.abs(openingPaise)),
    openingKind: openingPaise < 0 ? 'toPay' : 'toCollect',
    rememberedNames: party.rememberedNames ?? [],
  };
}

export function parsePartyForm(form: PartyForm): PartyFormResult {
  const errors: PartyFormErrors = {};
  const name = collapseWhitespace(form.name);
  if (name.length > MAX_NAME_LENGTH) {
    errors.name = 'nameTooLong';
  } else if (createNameKey(name) === '') {
    errors.name = 'nameEmpty';
  }
  // The phone is a note, so words such as "son's number" are kept.
  const phone = convertToAsciiDigits(collapseWhitespace(form.phone));
  if (phone.length > MAX_PHONE_LENGTH) {
    errors.phone = 'phoneTooLong';
  }
  const amount = parseAmountInput(form.openingAmount, MAX_RECORD_PAISE);
  if (!amount.isValid && amount.error !== 'empty' && amount.error !== 'zero') {
    errors.openingAmount = amount.error;
  }
  if (Object.keys(errors).length > 0) {
    return { isValid: false, errors };
  }
  const sign = form.openingKind === 'toPay' ? -1 : 1;
  return {
    isValid: true,
    fields: {
      name,
      phone: phone || null,
      openingBalancePaise: amount.isValid ? sign * amount.amountPaise : 0,
      rememberedNames: form.rememberedNames,
    },
  };
}
