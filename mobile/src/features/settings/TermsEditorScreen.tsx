import type { Terms } from '@gym/contract/gym';
import { termsUpdateSchema } from '@gym/contract/settings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetTermsQuery } from '../../api/gymApi';
import { usePublishTermsMutation } from '../../api/settingsApi';
import { FormFooter } from '../../components/FormFooter';
import { QueryView } from '../../components/QueryView';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';

function TermsForm({ terms }: { terms: Terms }): ReactNode {
  const showToast = useShowToast();
  const [publishTerms] = usePublishTermsMutation();
  const form = useForm({
    initialValues: { termsText: terms.termsText, privacyText: terms.privacyText },
    schema: termsUpdateSchema,
    async onSubmit(update) {
      const { version } = await publishTerms(update).unwrap();
      showToast({
        tone: 'success',
        message: version === terms.version ? 'Nothing has changed' : `Version ${version} is published`,
      });
      router.back();
    },
  });
  useDiscardGuard(form);

  return (
    <>
      <ScrollBody>
        <Text variant="title" role="heading">
          Version {terms.version}
        </Text>
        <Text color="textSecondary">
          Publishing creates a new version, which members accept when they join. The version that each member accepted
          stays on record.
        </Text>
        <TextField label="Terms" multiline numberOfLines={10} {...form.bindField('termsText')} />
        <TextField label="Privacy notice" multiline numberOfLines={10} {...form.bindField('privacyText')} />
      </ScrollBody>
      <FormFooter form={form} title="Publish" />
    </>
  );
}

export function TermsEditorScreen(): ReactNode {
  const query = useGetTermsQuery();

  return (
    <Screen title="Terms and privacy">
      <QueryView query={query} skeleton={<SkeletonRows leading="none" />}>
        {(terms) => <TermsForm terms={terms} />}
      </QueryView>
    </Screen>
  );
}
