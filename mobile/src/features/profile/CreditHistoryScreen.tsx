import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetCreditLedgerInfiniteQuery } from '../../api/accountApi';
import { CreditEntryRow } from '../../components/CreditEntryRow';
import { QueryView } from '../../components/QueryView';
import { formatCount } from '../../format';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { describeCreditExpiry } from './describeCreditExpiry';

function openClassPacks(): void {
  router.dismissTo('/shop?tab=packs');
}

function CreditBalance(): ReactNode {
  const { membership } = useCurrentUser();
  const expiryText = describeCreditExpiry(membership);

  return (
    <View style={styles.balance}>
      <View>
        <Text variant="hero" role="heading">
          {formatCount(membership.creditCount, 'credit')}
        </Text>
        {expiryText ? <Text color="textSecondary">{expiryText}</Text> : null}
      </View>
      <Button title="Get more" variant="secondary" size="small" onPress={openClassPacks} />
    </View>
  );
}

export function CreditHistoryScreen(): ReactNode {
  const query = useGetCreditLedgerInfiniteQuery();
  const entries = query.data?.pages.flatMap((page) => page.items) ?? [];

  return (
    <Screen title="Credit history">
      <QueryView query={query} skeleton={<SkeletonRows leading="none" />}>
        {() => (
          <List
            items={entries}
            renderItem={(entry) => <CreditEntryRow entry={entry} />}
            estimatedItemSize={60}
            header={entries.length > 0 ? <CreditBalance /> : undefined}
            empty={
              <EmptyState
                artworkName="shop-class-pack"
                title="No credits yet"
                message="A class pack gives you credits to book any class."
                action={{ title: 'See class packs', onPress: openClassPacks }}
              />
            }
            onRefresh={query.refetch}
            paging={query}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
});
