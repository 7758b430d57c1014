import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Row, Sheet, Text } from '@/design-system';
import { formatAmount, formatKwacha, parseKwacha } from '@/shared/utils';
import { FormAmountField, getFirstName } from '@/view/elements';
import {
  calculateItemBudget,
  hasSubstitute,
  type JobItem,
  type JobProps,
} from '@/view/elements/job';

import { useItemActions } from '../hooks/useItemActions';
import { useMaxCap } from '../hooks/useMaxCap';
import { UnavailableButtons } from './UnavailableButtons';

interface ItemSheetProps extends JobProps {
  item: JobItem;
  /** Opens the keyboard and omits the other outcomes, for an item that was just found. */
  priceOnly?: boolean;
  onClose: () => void;
}

/** Sets or changes the outcome and price of one item. */
export function ItemSheet(props: ItemSheetProps): ReactNode {
  return hasSubstitute(props.item) ? <SubstituteSheet {...props} /> : <PriceSheet {...props} />;
}

/** Has no price field, because a substitute's new price needs the customer's answer. */
function SubstituteSheet({ job, item, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation('job');
  const { markItem, openSubstituteEditor } = useItemActions(job.id, item, onClose);

  return (
    <Sheet
      visible
      title={item.substituteName ?? item.name}
      onClose={onClose}
      footer={
        <Button label={t('item.editSubstitute')} icon={Pencil} onPress={openSubstituteEditor} />
      }
    >
      <Text color="textSecondary">
        {t('item.substituteSummary', {
          amount: formatKwacha(item.priceNgwee ?? 0),
          itemName: item.name,
          name: getFirstName(job.customer),
        })}
      </Text>
      <Button
        label={t('item.removeSubstitute')}
        variant="secondary"
        size="medium"
        onPress={() => markItem({ status: 'pending' })}
      />
    </Sheet>
  );
}

function PriceSheet({ job, item, priceOnly = false, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation('job');
  const { markItem } = useItemActions(job.id, item, onClose);
  const maxCapNgwee = useMaxCap();
  const savedPriceNgwee = item.status === 'found' ? item.priceNgwee : null;
  const { control, handleSubmit } = useForm({
    defaultValues: { price: savedPriceNgwee === null ? '' : formatAmount(savedPriceNgwee) },
  });

  const submitPrice = handleSubmit(({ price }) =>
    markItem({ status: 'found', priceNgwee: parseKwacha(price).value }),
  );

  return (
    <Sheet
      visible
      title={item.name}
      onClose={onClose}
      footer={<Button label={t('item.saveFound')} icon={Check} onPress={submitPrice} />}
    >
      <FormAmountField
        control={control}
        name="price"
        label={t('item.price')}
        hint={t('item.priceHint', { amount: formatKwacha(calculateItemBudget(job, item)) })}
        maxNgwee={maxCapNgwee}
        optional
        large
        autoFocus={priceOnly}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitPrice()}
      />
      {!priceOnly && (
        <Row gap="sm" wrap>
          <UnavailableButtons job={job} item={item} onDone={onClose} />
          {item.status !== 'pending' && (
            <Button
              label={t('item.unmark')}
              variant="secondary"
              size="medium"
              grow
              onPress={() => markItem({ status: 'pending' })}
            />
          )}
        </Row>
      )}
    </Sheet>
  );
}
