/** What the payer decides. Give `requestId`, or `payeeVpa` with `amountPaise`. */
export interface PaymentInput {
  requestId?: string;
  payeeVpa?: string;
  amountPaise?: number;
  feePaise?: number;
  payerVpa?: string;
  upiRef?: string;
  reason?: string;
}

export interface PaymentConfirmation extends PaymentInput {
  upiRef: string;
  status: 'success' | 'failed';
}

/** A confirmation as it was sent, and the server's answer: 200, or 202 for review. */
export interface Payment {
  id: string;
  confirmation: PaymentConfirmation;
  responseStatus: number;
  deliveryCount: number;
}

export interface PayoutRequest {
  withdrawalId: string;
  amountPaise: number;
  holderName: string;
  accountNumber: string;
  ifsc: string;
}

export interface WithdrawalUpdate {
  withdrawalId: string;
  status: 'processing' | 'paid' | 'rejected' | 'reversed';
  bankRef?: string;
  reason?: string;
}

export interface VpaVerificationRequest {
  businessId: string;
  vpa: string;
}
