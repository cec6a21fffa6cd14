import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { toApiError } from '../../api/apiError';
import { useSavePlanMutation } from '../../api/catalogueApi';
import { ArtworkField } from '../../components/ArtworkField';
import { FieldColumns } from '../../components/FieldColumns';
import { FormFooter } from '../../components/FormFooter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../../ui/form/TextField';
import { ScrollBody } from '../../ui/ScrollBody';
import { useShowToast } from '../../ui/Toast';
import { planFormSchema, type PlanFormValues } from './planFormValues';
import { PlanKindFields } from './PlanKindFields';

interface PlanFormProps {
  planId: string;
  initialValues: PlanFormValues;
  submitTitle: string;
  children?: ReactNode;
}

export function PlanForm({ planId, initialValues, submitTitle, children }: PlanFormProps): ReactNode {
  const showToast = useShowToast();
  const [savePlan] = useSavePlanMutation();
  // The stock that the editor last saw: the one that the form opened with, or the one that a refusal named.
  const [previousStockCount, setPreviousStockCount] = useState(initialValues.previousStockCount);

  const form = useForm({
    initialValues,
    schema: planFormSchema,
    async onSubmit(request) {
      const body = request.kind === 'product' ? { ...request, previousStockCount } : request;
      const { error } = await savePlan({ planId, body });
      if (error) {
        const { code, details } = toApiError(error);
        if (code === 'catalogue_stock_changed') {
          setPreviousStockCount(typeof details.stockCount === 'number' ? details.stockCount : null);
        }
        throw error;
      }
      showToast({ tone: 'success', message: `${request.name} is saved` });
      router.back();
    },
  });
  useDiscardGuard(form);

  return (
    <>
      <ScrollBody>
        <ArtworkField
          label="Picture"
          category={initialValues.kind === 'product' ? 'shop' : undefined}
          {...form.bindField('artwork')}
        />
        <TextField label="Name" {...form.bindField('name')} />
        <FieldColumns>
          <TextField label="Price in €" hint="VAT included" inputMode="decimal" {...form.bindField('priceCents')} />
          <TextField label="VAT %" inputMode="decimal" {...form.bindField('vatBasisPoints')} />
        </FieldColumns>
        <PlanKindFields form={form} />
        <TextField label="Description" multiline {...form.bindField('description')} />
        {children}
      </ScrollBody>
      <FormFooter form={form} title={submitTitle} />
    </>
  );
}
