import type { Server } from '@gym/server/http/server';
import type { FakePaymentGateway } from '../fakePayments.ts';

export function connectFakePayments(_server: Server, _paymentGateway: FakePaymentGateway): void {}
