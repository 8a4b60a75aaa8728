export default {
  CUSTOMER_MODE: 'Customer mode',
  CUSTOMER_MODE_LEAVE: 'Leave customer mode',
  CUSTOMER_MODE_LEAVE_TEXT: 'Please hand the device back to the seller.',
  CUSTOMER_MODE_NEEDS_PIN: 'Set a PIN first. You will type it to leave customer mode, so that the customer sees nothing else.',
  CUSTOMER_MODE_PER_MONTH: 'a month for %{count} months',
  CUSTOMER_MODE_WITH_BALLOON: 'plus a residual value of %{amount} at the end',
  CUSTOMER_MODE_OPENING_FEE: 'Opening fee, financed',
  CUSTOMER_MODE_MONTHLY_FEE: 'Monthly fee, included',
  CUSTOMER_MODE_STAMP_DUTY: 'Stamp duty, at signing',
  CUSTOMER_MODE_ADD_ONS: 'Optional add-ons, included',
  CUSTOMER_MODE_WITHOUT_ADD_ONS: 'Payment without add-ons',
  CUSTOMER_MODE_NOTICE: 'An indicative simulation on the rates of %{day}, subject to the finance company’s approval. It is not the standard information sheet (FIN). The APR (TAEG) leaves out optional add-ons, and the total due leaves out the down payment.',
}
