import type { ComponentType } from 'react';

export interface CardFieldProps {
  hasError: boolean;
  isDisabled: boolean;
  onChange: (card: { isComplete: boolean }) => void;
}

/** The payment provider's side of the payment sheet. The card number never reaches the app's own code. */
export interface CardInput {
  CardField: ComponentType<CardFieldProps>;
  /** Exchanges the card in the mounted CardField for a token, or resolves to null if the provider gives none. */
  createPaymentMethodToken: () => Promise<string | null>;
  /** Shows the bank's 3-D Secure challenge, and resolves to false if it fails or is dismissed. */
  authenticatePayment: (authenticationSecret: string) => Promise<boolean>;
}
