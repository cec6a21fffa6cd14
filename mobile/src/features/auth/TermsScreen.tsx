import type { ReactNode } from 'react';
import { useGetTermsQuery } from '../../api/gymApi';
import { QueryView } from '../../components/QueryView';
import { useExitButton } from '../../hooks/useExitButton';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

export function TermsScreen(): ReactNode {
  const query = useGetTermsQuery();
  const exitButton = useExitButton();

  return (
    <Screen title="Terms and privacy" headerRight={exitButton}>
      <QueryView query={query} skeleton={<SkeletonRows leading="none" />}>
        {({ version, termsText, privacyText }) => (
          <ScrollBody>
            <Section title="Terms" detail={`Version ${version}`}>
              <Text selectable>{termsText}</Text>
            </Section>
            <Section title="Privacy">
              <Text selectable>{privacyText}</Text>
            </Section>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
