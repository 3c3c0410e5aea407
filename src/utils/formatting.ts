/** Spaces a reference in fours so that it can be read out: "7010 4418 2093". */
export function formatUpiReference(upiRef: string): string {
  return /^\d+$/.test(upiRef)
    ? upiRef.replace(/(\d{4})(?=\d)/g, '$1 ')
    : upiRef;
}

/** "98765 43210". */
export function formatMobile(mobile: string): string {
  return `${mobile.slice(0, 5)} ${mobile.slice(5)}`;
}
