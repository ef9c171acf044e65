import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppDispatch } from '../../../state/hooks';
import { savePriceItem } from '../../../state/priceBook/priceBookThunks';
import { zPriceLabel } from '../../../utils/api/generated/zod.gen';
import { getPriceTitle } from '../../../utils/budget/describeBudget';
import { formatPrice } from '../../../utils/budget/money';
import { parsePrice } from '../../../utils/budget/parsePrice';
import { createPriceForm, readPriceForm, type PriceTarget } from '../../../utils/budget/priceForm';
import { getTextError } from '../../shared/getTextError';
import { useServices } from '../../shared/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterContext';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { BasisPicker } from './BasisPicker';
import { PriceHint } from './PriceHint';

const OTHER_LABEL_SCHEMA = zPriceLabel.min(1);

interface PriceSheetProps {
  target: PriceTarget;
  /** Adds a Delete button for an existing item. The caller shows the Undo offer. */
  onDelete?: (itemId: string) => void;
  onClose: () => void;
}

export function PriceSheet({ target, onDelete, onClose }: PriceSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics, generateId } = useServices();
  const { unitSystem } = useFormatter();
  const initialForm = createPriceForm(target, unitSystem);
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const { material, item } = target;
  const isOther = material === 'other';
  const per = t(`priceBook.per.${form.unit}`);
  const typedPrice = parsePrice(form.priceText).price;
  const { values, error: priceError } = readPriceForm(form, target, unitSystem);
  const labelError = isOther ? getTextError(form.label, OTHER_LABEL_SCHEMA, t) : undefined;

  function handleSubmit(): void {
    if (!values || labelError) {
      setHasSubmitted(true);
      haptics.playCue('error');
      return;
    }
    const id = item?.id ?? generateId();
    dispatch(savePriceItem({ id, material, label: form.label.trim(), ...values }));
    onClose();
  }

  function handleDismiss(): void {
    if (isConfirmingDiscard || shallowEqual(form, initialForm)) onClose();
    else setIsConfirmingDiscard(true);
  }

  return (
    <Sheet title={getPriceTitle(material, item, t)} onClose={handleDismiss}>
      {isConfirmingDiscard && (
        <Banner
          tone="warning"
          message={t('priceBook.editor.discardQuestion')}
          actions={[
            {
              label: t('priceBook.editor.keepEditing'),
              onPress: () => setIsConfirmingDiscard(false),
            },
            { label: t('priceBook.editor.discard'), onPress: onClose },
          ]}
        />
      )}
      {isOther && (
        <TextField
          autoFocus={item === null}
          label={t('priceBook.editor.name')}
          value={form.label}
          error={hasSubmitted ? labelError : undefined}
          onChangeText={(label) => setForm({ ...form, label })}
        />
      )}
      <TextField
        autoFocus={!isOther}
        selectTextOnFocus
        inputMode="decimal"
        returnKeyType="done"
        label={
          form.unit === 'reference'
            ? t('priceBook.editor.price')
            : t('priceBook.editor.pricePer', { per })
        }
        placeholder="$"
        value={form.priceText}
        error={hasSubmitted && priceError ? t(`priceBook.errors.${priceError}`) : undefined}
        onChangeText={(priceText) => setForm({ ...form, priceText })}
        onSubmitEditing={handleSubmit}
      />
      {typedPrice !== undefined && (
        <Text variant="captionStrong" aria-live="polite">
          {form.unit === 'reference'
            ? formatPrice(typedPrice)
            : t('priceBook.editor.echo', { price: formatPrice(typedPrice), per })}
        </Text>
      )}
      <PriceHint unit={form.unit} />
      {isOther && <BasisPicker unit={form.unit} onChange={(unit) => setForm({ ...form, unit })} />}
      <Button variant="primary" label={t('priceBook.editor.save')} onPress={handleSubmit} />
      {item && onDelete && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t('priceBook.editor.delete')}
          onPress={() => onDelete(item.id)}
        />
      )}
    </Sheet>
  );
}
