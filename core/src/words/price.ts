const AMOUNT = String.raw`0*[1-9]\d*(?:[.,]\d+)?|0[.,]\d*[1-9]\d*`;
const CURRENCY = String.raw`[€£$]|(?:eur|euros?|usd|gbp|chf|franken|dollars?|bucks|quid)\b`;

const PRICE = new RegExp(
  [
    String.raw`(?:[€£$]|\b(?:eur|usd|gbp|chf))\s?(?:${AMOUNT})`,
    String.raw`(?:${AMOUNT})\s?(?:${CURRENCY}|,-|(?:vb|vhb|ono|obo)\b)`,
    String.raw`\b(?:price|preis)\s?:?\s?(?:${AMOUNT})`,
    String.raw`(?<!\b(?:not|nicht)\s)\b(?:for sale|zu verkaufen)\b`,
    String.raw`\b(?:verkaufe|festpreis|verhandlungsbasis|best offer)\b`,
  ].join('|'),
  'i',
);

/** Whether a text seems to ask for money, as in "£20", "15 Euro VB" or "for sale". */
export function looksLikePrice(text: string): boolean {
  return PRICE.test(text);
}
