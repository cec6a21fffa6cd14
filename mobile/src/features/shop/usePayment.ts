import type { Order } from '@gym/contract/orders';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { isRetryableError } from '../../api/apiError';
import { getErrorMessage } from '../../api/getErrorMessage';
import { useCancelPaymentMutation, useCheckOutMutation } from '../../api/shopApi';
import { useDependencies } from '../../dependencies';
import { paymentStarted } from '../../store/cartSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { playOutcomeHaptic } from '../../ui/haptics';
import { describePaymentFailure, type PaymentMessage } from './paymentText';
import type { Cart } from './useCart';

interface PaymentError extends PaymentMessage {
  isCardError: boolean;
}

const INCOMPLETE_CARD = {
  title: 'Check your card details',
  message: 'Enter the full card number, expiry date and CVC.',
  isCardError: true,
};
const UNREADABLE_CARD = {
  title: 'Your card could not be checked',
  message: 'You have not been charged. Check the details and your connection.',
  isCardError: true,
};

function describeRequestError(error: unknown): PaymentError {
  if (isRetryableError(error)) {
    return {
      title: 'We could not confirm the payment',
      message: 'Check your connection and tap Pay again. You will not be charged twice.',
      isCardError: false,
    };
  }
  return { title: 'You have not been charged', message: getErrorMessage(error), isCardError: false };
}

interface Payment {
  /** The latest attempt made from this screen. */
  orderId: string | null;
  isCardComplete: boolean;
  isPaying: boolean;
  error: PaymentError | null;
  onCardChange: (card: { isComplete: boolean }) => void;
  submitPayment: () => Promise<void>;
}

/** A failed payment stays on Checkout with its reason. Any other outcome opens the payment's own screen. */
export function usePayment(cart: Cart): Payment {
  const { cardInput } = useDependencies();
  const dispatch = useAppDispatch();
  const unsettledOrderId = useAppSelector((state) => state.cart.orderId);
  const [checkOut] = useCheckOutMutation();
  const [cancelPayment] = useCancelPaymentMutation();
  const [orderId, setOrderId] = useState<string | null>(null);
  const [isCardComplete, setIsCardComplete] = useState(false);
  const [isPaying, setIsPaying] = useState(false);
  const [error, setError] = useState<PaymentError | null>(null);
  // A second tap can arrive before the button has re-rendered as pending.
  const isPayingRef = useRef(false);

  async function submitOrder(paymentMethodToken: string): Promise<Order> {
    const id = unsettledOrderId ?? randomUUID();
    dispatch(paymentStarted(id));
    setOrderId(id);
    const lines = cart.items.map(({ line, unitCents }) => ({
      planId: line.planId,
      quantity: line.quantity,
      unitCents,
    }));
    const { order, authenticationSecret } = await checkOut({ id, lines, paymentMethodToken }).unwrap();

    if (authenticationSecret && !(await cardInput.authenticatePayment(authenticationSecret))) {
      return cancelPayment(id).unwrap();
    }
    return order;
  }

  async function attemptPayment(): Promise<PaymentError | null> {
    if (!isCardComplete) {
      return INCOMPLETE_CARD;
    }
    const paymentMethodToken = await cardInput.createPaymentMethodToken();
    if (!paymentMethodToken) {
      return UNREADABLE_CARD;
    }
    const order = await submitOrder(paymentMethodToken);
    if (order.status === 'failed') {
      return { ...describePaymentFailure(order), isCardError: true };
    }

    if (router.canDismiss()) {
      router.dismissAll();
    }
    router.push(`/checkout/${order.id}`);
    return null;
  }

  async function submitPayment(): Promise<void> {
    if (isPayingRef.current) {
      return;
    }
    isPayingRef.current = true;
    setIsPaying(true);
    setError(null);
    Keyboard.dismiss();

    const paymentError = await attemptPayment().catch(describeRequestError);
    if (paymentError) {
      playOutcomeHaptic('error');
      setError(paymentError);
      setIsPaying(false);
      isPayingRef.current = false;
    }
  }

  function onCardChange({ isComplete }: { isComplete: boolean }): void {
    setIsCardComplete(isComplete);
    setError(null);
  }

  return { orderId, isCardComplete, isPaying, error, onCardChange, submitPayment };
}
