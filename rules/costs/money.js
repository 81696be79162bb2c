// Money is a decimal string from end to end, so no amount is ever rounded.

// ISO 4217, by number of decimals. Funds and metals are left out.
const BY_DECIMALS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP
      ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA
      MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE
      SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VED VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const DECIMALS = new Map(Object.entries(BY_DECIMALS).flatMap(([decimals, codes]) => codes.split(/\s+/).map((code) => [code, Number(decimals)])));

export const CURRENCIES = [...DECIMALS.keys()].sort();

const MAX_AMOUNT = 1_000_000;

const toMinorUnits = (amount) => BigInt(amount.replace('.', ''));

const fromMinorUnits = (units, decimals) => {
  const digits = String(units).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
};

/** Reads an expense's amount, a number or plain decimal text: `{ amount }` with the currency's own decimals, or `{ error }`. */
export const readAmount = (given, currency) => {
  const decimals = DECIMALS.get(currency);
  const [, sign, whole, fraction = ''] = /^([+-]?)(\d{0,20})(?:\.(\d{0,20}))?$/.exec(String(given).trim()) ?? [];
  if (!whole && !fraction) return { error: 'Write the amount with digits and at most one point, such as 1250.50.' };
  if (/[1-9]/.test(fraction.slice(decimals))) return { error: `${currency} has ${decimals || 'no'} decimals.` };
  const units = BigInt(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (sign === '-' || units === 0n) return { error: 'Enter an amount above 0.' };
  if (units > BigInt(MAX_AMOUNT * 10 ** decimals)) return { error: 'Enter at most 1,000,000.' };
  return { amount: fromMinorUnits(units, decimals) };
};

/** The totals of stored expenses, `[{ currency, amount }]`. Currencies are never added together. */
export const totalsByCurrency = (expenses) => {
  const totals = new Map();
  for (const { currency, amount } of expenses) totals.set(currency, (totals.get(currency) ?? 0n) + toMinorUnits(amount));
  return [...totals.keys()].sort().map((currency) => ({ currency, amount: fromMinorUnits(totals.get(currency), DECIMALS.get(currency)) }));
};

/** "1,250.50 EUR". */
export const formatMoney = ({ amount, currency }) => `${amount.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','))} ${currency}`;
