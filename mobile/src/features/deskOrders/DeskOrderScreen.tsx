import type { Order } from '@gym/contract/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { formatFullName } from '../../format';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Row, RowGroup } from '../../ui/Row';
import { ScrollBody } from '../../ui/ScrollBody';
import { OrderHeader } from './OrderHeader';
import { OrderItemList } from './OrderItemList';
import { OrderScreen } from './OrderScreen';
import { WithdrawalNotice } from './WithdrawalNotice';

function renderOrder(order: Order, refetch: () => unknown): ReactNode {
  const { id, member } = order;
  const isWithdrawalOpen = order.withdrawal?.status === 'requested';

  return (
    <>
      <ScrollBody onRefresh={refetch}>
        <OrderHeader order={order} />
        <WithdrawalNotice order={order} />
        <RowGroup>
          <Row
            leading={<Avatar person={member} />}
            title={formatFullName(member)}
            subtitle={`No. ${member.memberNumber}`}
            onPress={() => router.push(`/desk/members/${member.id}`)}
          />
        </RowGroup>
        <OrderItemList order={order} canHandOver />
      </ScrollBody>
      {order.status === 'paid' && (
        <Footer>
          <Button
            title={isWithdrawalOpen ? 'Accept and refund' : 'Refund'}
            variant={isWithdrawalOpen ? 'primary' : 'secondary'}
            onPress={() => router.push(`/desk/orders/${id}/refund`)}
          />
          {isWithdrawalOpen && (
            <Button title="Decline" variant="secondary" onPress={() => router.push(`/desk/orders/${id}/decline`)} />
          )}
        </Footer>
      )}
    </>
  );
}

export function DeskOrderScreen(): ReactNode {
  return <OrderScreen title="Order">{renderOrder}</OrderScreen>;
}
