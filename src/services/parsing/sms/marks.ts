/** What stands in a template for the payer's name, the payer's UPI address and any other address. */
export const PAYER_NAME_MARK = '§';
export const PAYER_ADDRESS_MARK = '¤';
export const ADDRESS_MARK = '@';

/** The source of a pattern that matches either of the payer's marks. */
export const PAYER_MARK = `[${PAYER_NAME_MARK}${PAYER_ADDRESS_MARK}]`;
