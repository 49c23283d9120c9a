/** "₹1,23,100". Intl's lakh grouping depends on the phone, so it is done here. */
export function formatRupees(amount) {
  const grouped = String(Math.abs(amount)).replace(
    /\B(?=(\d{2})*\d{3}$)/g,
    ',',
  );
  return `${amount < 0 ? '−' : ''}₹${grouped}`;
}
