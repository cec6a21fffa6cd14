import type { Order, OrderLine } from '@gym/contract/orders';
import type { ShopPlan } from '@gym/contract/shop';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shopApi } from '../api/shopApi';

/** `unitCents` is the price at which the plan was added. The other plan fields outlast its removal from the shop. */
export type CartLine = OrderLine & Pick<ShopPlan, 'kind' | 'name' | 'artworkName' | 'imageId'>;

interface CartState {
  lines: CartLine[];
  /** The payment attempt whose outcome is not known yet. Paying again reuses the id, so it cannot charge twice. */
  orderId: string | null;
  /** The class from which "Get a plan" opened the shop. */
  returnSessionId: string | null;
}

const initialState: CartState = { lines: [], orderId: null, returnSessionId: null };

/** Ends the payment attempt once its order is settled. Only a paid order removes its items. */
function settleOrder(state: CartState, order: Order): void {
  if (order.id !== state.orderId || order.status === 'pending') {
    return;
  }
  state.orderId = null;
  if (order.status === 'paid') {
    state.lines = state.lines.filter((line) => !order.items.some((item) => item.planId === line.planId));
  }
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** A membership replaces any other in the cart, so that the end date shown for it holds. */
    planAdded(state, { payload: plan }: PayloadAction<ShopPlan>) {
      const { id: planId, priceCents: unitCents, kind, name, artworkName, imageId } = plan;
      if (kind === 'membership') {
        state.lines = state.lines.filter((line) => line.kind !== 'membership');
      }
      const existingLine = state.lines.find((line) => line.planId === planId);
      if (existingLine) {
        existingLine.quantity += 1;
      } else {
        state.lines.push({ planId, quantity: 1, unitCents, kind, name, artworkName, imageId });
      }
    },
    quantityChanged(state, { payload: { planId, quantity } }: PayloadAction<{ planId: string; quantity: number }>) {
      state.lines = state.lines
        .map((line) => (line.planId === planId ? { ...line, quantity } : line))
        .filter((line) => line.quantity > 0);
    },
    paymentStarted(state, { payload: orderId }: PayloadAction<string>) {
      state.orderId = orderId;
    },
    returnSessionChanged(state, { payload: sessionId }: PayloadAction<string | null>) {
      state.returnSessionId = sessionId;
    },
  },
  extraReducers(builder) {
    const { checkOut, cancelPayment, getOrder } = shopApi.endpoints;
    builder
      .addMatcher(checkOut.matchFulfilled, (state, { payload }) => settleOrder(state, payload.order))
      .addMatcher(cancelPayment.matchFulfilled, (state, { payload }) => settleOrder(state, payload))
      .addMatcher(getOrder.matchFulfilled, (state, { payload }) => settleOrder(state, payload));
  },
});

export const { planAdded, quantityChanged, paymentStarted, returnSessionChanged } = cartSlice.actions;
