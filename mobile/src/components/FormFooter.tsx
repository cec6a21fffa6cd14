import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';

interface FormFooterProps {
  form: { submit: () => void; isSubmitting: boolean; submitError: string | undefined };
  title: string;
}

/** A form's submit button, under the reason why the last submission failed. */
export function FormFooter({ form, title }: FormFooterProps): ReactNode {
  return (
    <Footer>
      {form.submitError ? <Notice tone="danger" message={form.submitError} /> : null}
      <Button title={title} onPress={form.submit} isPending={form.isSubmitting} />
    </Footer>
  );
}
