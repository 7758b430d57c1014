import type { ReactNode } from 'react';

import { Card, ListGroup, Timeline } from '@/design-system';
import type { Order } from '@/shared/api';
import { isInTransit, isOrderActive } from '@/shared/api/orders';
import {
  buildTimelineSteps,
  CapRaiseCard,
  OrderItems,
  OrderPhotos,
  PartyCard,
  ProblemReportRow,
  ReviewPrompt,
  SubstituteCard,
} from '@/view/elements';

import { CancelOrderButton } from './CancelOrderButton';
import { DeliveryCodeHero } from './DeliveryCodeHero';
import { DeliveryDetails } from './DeliveryDetails';
import { OrderBill } from './OrderBill';
import { OutcomeCard } from './OutcomeCard';
import { StatusHeadline } from './StatusHeadline';

/** The order's sections. Whatever the customer needs in its current status comes first. */
export function TrackingContent({ order }: { order: Order }): ReactNode {
  const isShopping = order.status === 'shopping';
  const openCapRaise = order.capRaises.find(capRaise => capRaise.status === 'open');
  const proposedItems = order.allowedActions.includes('answer_substitute')
    ? order.items.filter(item => item.status === 'substitute_proposed')
    : [];
  const problemReport = order.paidAt !== null && (
    <ListGroup>
      <ProblemReportRow order={order} />
    </ListGroup>
  );

  return (
    <>
      {isOrderActive(order) ? <StatusHeadline order={order} /> : <OutcomeCard order={order} />}
      {proposedItems.map(item => (
        <SubstituteCard key={item.id} order={order} item={item} />
      ))}
      {openCapRaise && <CapRaiseCard order={order} capRaise={openCapRaise} />}
      {isInTransit(order) && <DeliveryCodeHero order={order} />}
      <ReviewPrompt order={order} />
      {order.closedAt !== null && problemReport}
      <PartyCard order={order} partyRoles={['courier', 'shopper', 'vendor']} />
      <OrderPhotos order={order} />
      {isShopping && <OrderItems order={order} />}
      {order.paidAt !== null && (
        <Card>
          <Timeline steps={buildTimelineSteps(order)} />
        </Card>
      )}
      {!isInTransit(order) && <DeliveryCodeHero order={order} />}
      {!isShopping && <OrderItems order={order} />}
      <DeliveryDetails order={order} />
      <OrderBill order={order} />
      {order.closedAt === null && problemReport}
      {order.closedAt === null && <CancelOrderButton order={order} />}
    </>
  );
}
