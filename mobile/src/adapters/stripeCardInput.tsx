import { PAYMENT_RETURN_URL } from '@gym/contract/orders';
import type * as StripeSdk from '@stripe/stripe-react-native';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import type { CardFieldProps, CardInput } from '../ports/CardInput';
import { useTheme } from '../ui/theme';
import { radii, typography } from '../ui/tokens';

const FIELD_HEIGHT = 52;

type Stripe = Pick<
  typeof StripeSdk,
  'CardField' | 'initStripe' | 'createPaymentMethod' | 'handleNextAction' | 'handleURLCallback'
>;

/** Stripe's functions resolve with `{ error }` instead of rejecting. */
export function createStripeCardInput(stripe: Stripe, publishableKey: string): CardInput {
  const isInitialized = stripe.initStripe({ publishableKey }).then(
    () => true,
    () => false,
  );

  function CardField({ hasError, isDisabled, onChange }: CardFieldProps): ReactNode {
    const { colors } = useTheme();

    return (
      <stripe.CardField
        aria-label="Card details"
        postalCodeEnabled={false}
        disabled={isDisabled}
        onCardChange={({ complete }) => onChange({ isComplete: complete })}
        style={{ height: FIELD_HEIGHT }}
        cardStyle={{
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.danger : colors.border,
          borderWidth: 1,
          borderRadius: radii.field,
          textColor: colors.text,
          textErrorColor: colors.danger,
          placeholderColor: colors.textSecondary,
          cursorColor: colors.text,
          fontSize: typography.name.fontSize,
        }}
      />
    );
  }

  return {
    CardField,

    async createPaymentMethodToken() {
      if (!(await isInitialized)) {
        return null;
      }
      const { paymentMethod } = await stripe.createPaymentMethod({ paymentMethodType: 'Card' });
      return paymentMethod?.id ?? null;
    },

    async authenticatePayment(authenticationSecret) {
      // On iOS a challenge that falls back to a web page stays open until Stripe is told of the return link.
      const subscription = Linking.addEventListener('url', ({ url }) => void stripe.handleURLCallback(url));
      const { error } = await stripe.handleNextAction(authenticationSecret, PAYMENT_RETURN_URL);
      subscription.remove();
      return !error;
    },
  };
}
